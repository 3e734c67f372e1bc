export { CoreRulesScreen as default } from '@/screens/browse/CoreRulesScreen';
