import { ScreenCrash } from '@/screens/shell/crash';

export { AppCrash as ErrorBoundary } from '@/screens/shell/crash';
export { Shell as default } from '@/screens/shell/shell';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenCrash };
