import { router, Stack } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useColors } from '@/components/theme';
import { useSession } from '@/store/session';

import { LoadFailure } from './load-failure';
import { SampleFrame } from './sample-frame';
import { Onboarding } from '../onboarding/onboarding';

/** Routes are drawn only while there is a household, so no screen has to cope without one. */
export function Gate() {
  const { state, isSample } = useSession();
  const backgroundColor = useColors().background;
  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return <LoadFailure error={state.error} />;
    case 'empty':
      return <Onboarding />;
    case 'ready': {
      const routes = <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
      return isSample ? <SampleFrame>{routes}</SampleFrame> : routes;
    }
  }
}

/** Onboarding ends on Home, whichever screen was open when the data was erased. */
export function HomeAfterOnboarding() {
  const { status } = useSession().state;
  const previous = useRef(status);
  useEffect(() => {
    if (previous.current === 'empty' && status === 'ready') router.dismissTo('/');
    previous.current = status;
  }, [status]);
  return null;
}
