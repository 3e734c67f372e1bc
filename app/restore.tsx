export { RestoreScreen as default } from '@/screens/transfer/RestoreScreen';
