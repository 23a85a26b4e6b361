export { Shell as default } from '@/screens/shell/shell';

export const unstable_settings = { anchor: '(tabs)' };
