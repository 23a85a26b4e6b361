export { ImportScreen as default } from '@/screens/shell/rare-screens';
