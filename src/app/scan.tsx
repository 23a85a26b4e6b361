export { Scan as default } from '@/screens/shell/rare-screens';
