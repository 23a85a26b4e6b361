import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type Day, localDay, localInstant } from '@/domain/calendar/day';

/** Timers stand still while a computer sleeps, and a time zone can change, so none runs longer. */
const LONGEST_WAIT_MS = 30_000;

const currentDay = () => localDay(new Date());

function subscribe(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    const untilMidnight = localInstant(currentDay() + 1, 0).getTime() - Date.now();
    timer = setTimeout(tick, Math.min(untilMidnight, LONGEST_WAIT_MS));
  }
  function tick() {
    listener();
    wait();
  }
  wait();
  const foreground = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** Moves at midnight, and whenever the app comes back to the front. */
export function useDeviceToday(): Day {
  return useSyncExternalStore(subscribe, currentDay);
}
