import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { memoryStorage } from '@/device/storage/memory-storage';
import { useDeviceToday } from '@/device/today';
import type { Day } from '@/domain/calendar/day';

import { PlannerStore, type StoreState } from './planner-store';
import { sampleHousehold } from './sample';

export interface Session {
  store: PlannerStore;
  state: StoreState;
  today: Day;
  /** The sample household is showing. It lives in memory, and must reach no reminder or widget. */
  isSample: boolean;
  startSample(currency: string): Promise<void>;
  endSample(): void;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ store: own, children }: { store: PlannerStore; children: ReactNode }) {
  const [sample, setSample] = useState<PlannerStore | null>(null);
  const store = sample ?? own;
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const today = useDeviceToday();

  useEffect(() => void own.load(), [own]);

  const session = useMemo<Session>(
    () => ({
      store,
      state,
      today,
      isSample: sample !== null,
      async startSample(currency) {
        const started = new PlannerStore(memoryStorage());
        await started.load();
        await started.run(sampleHousehold(currency));
        setSample(started);
      },
      endSample: () => setSample(null),
    }),
    [store, state, today, sample],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider.');
  return session;
}
