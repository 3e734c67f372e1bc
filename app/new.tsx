export { NewListScreen as default } from '@/screens/lists/NewListScreen';
