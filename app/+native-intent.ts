export { redirectSystemPath } from '@/logic/transfer/redirectSystemPath';
