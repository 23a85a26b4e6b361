import { type ErrorBoundaryProps, router, usePathname } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

function Crash({
  title,
  error,
  retry,
  children,
}: ErrorBoundaryProps & { title: string; children?: ReactNode }) {
  return (
    <Screen title={title}>
      <Notice tone="error" text="The app ran into a fault. Everything that you saved is safe." />
      <Button label="Try again" onPress={() => void retry()} />
      {children}
      <Text selectable variant="small" color="muted">
        {String(error)}
      </Text>
    </Screen>
  );
}

/** Takes the place of one screen. The tabs and the other screens go on working. */
export function ScreenCrash(props: ErrorBoundaryProps) {
  const isHome = usePathname() === '/';
  const leave = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
  return (
    <Crash title="This screen stopped" {...props}>
      {!isHome && <Button kind="secondary" label="Go to Home" onPress={leave} />}
    </Crash>
  );
}

/** For a fault outside the screens, as in a sheet. Trying again opens the stored data anew. */
export function AppCrash(props: ErrorBoundaryProps) {
  return <Crash title="Something went wrong" {...props} />;
}

/** Around work that draws nothing, whose fault must not keep the user from the figure. */
export class Contained extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    return this.state.failed ? null : this.props.children;
  }
}
