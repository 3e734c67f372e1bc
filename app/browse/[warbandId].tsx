export { WarbandScreen as default } from '@/screens/browse/WarbandScreen';
