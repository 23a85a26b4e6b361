import {
  createContext,
  type ReactNode,
  use,
  useDeferredValue,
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

/** A context of its own, because React visits every reader of a context that has changed further up. */
const ScreenSessionContext = createContext<Session | null>(null);

/** While hidden, its children catch up with a change after whatever is in view. Shown, they are current. */
export function DeferWhileHidden({ hidden, children }: { hidden: boolean; children: ReactNode }) {
  const session = use(SessionContext);
  const deferred = useDeferredValue(session);
  return <ScreenSessionContext value={hidden ? deferred : session}>{children}</ScreenSessionContext>;
}

export function useSession(): Session {
  const session = use(ScreenSessionContext) ?? use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider.');
  return session;
}
