import { v4 as uuid } from 'uuid';

import type { Storage } from '@/device/storage/storage';
import type { Household } from '@/domain/records';

import { type Command, Draft, Refusal } from './draft';
import { type History, historyOf } from './history';
import { LiveTables } from './live-tables';

export type StoreState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'empty' }
  | { status: 'ready'; household: Household; revision: string | null };

/** A command that first has to read from history. */
export interface Lookup<Result = void> {
  prepare(history: History): Promise<Command<Result>>;
}

export type Action<Result = void> = Command<Result> | Lookup<Result>;

export interface Receipt<Result> {
  result: Result;
  /** What was written, for `revert`. */
  draft: Draft;
}

const MOST_ATTEMPTS = 10;

/** Runs commands one at a time, each in one transaction, and shows a change only once it is stored. */
export class PlannerStore {
  private state: StoreState = { status: 'loading' };
  private revision: string | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly live = new LiveTables();
  private readonly listeners = new Set<() => void>();
  private readonly history: History;

  constructor(
    private readonly storage: Storage,
    readonly clock: () => Date = () => new Date(),
  ) {
    this.history = historyOf(storage);
    storage.watch?.(() => void this.load());
  }

  getState = (): StoreState => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** A failure shows in the state, and blocks every write until a load succeeds. */
  load(): Promise<void> {
    return this.inTurn(() => this.reload());
  }

  run<Result>(action: Action<Result>): Promise<Receipt<Result>> {
    return this.inTurn(async () => {
      for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
        if (this.state.status === 'loading' || this.state.status === 'failed') {
          throw new Refusal('Your stored data has not been read, so nothing was changed.');
        }
        const command = typeof action === 'function' ? action : await action.prepare(this.history);
        const draft = new Draft(this.live.household, this.clock());
        const result = command(draft);
        if (draft.isEmpty) return { result, draft };

        const changes = draft.changes();
        const revision = { from: this.revision, to: uuid() };
        if (await this.storage.commit(changes, revision)) {
          this.live.apply(changes);
          this.publish(revision.to);
          return { result, draft };
        }
        // Another tab wrote first. Run the command again on top of its work.
        await this.reload();
      }
      throw new Refusal('Another window keeps changing the data. Close it and try again.');
    });
  }

  read<Result>(query: (history: History) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => query(this.history));
  }

  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.erase();
      this.live.replace([]);
      this.publish(null);
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.storage.close());
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.queue.then(work);
    this.queue = turn.catch(() => undefined);
    return turn;
  }

  private async reload() {
    try {
      const { revision, rows } = await this.storage.load();
      if (this.state.status === 'ready' && revision === this.revision) return;
      this.live.replace(rows);
      this.publish(revision);
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }

  private publish(revision: string | null) {
    const { household } = this.live;
    this.revision = revision;
    this.setState(household ? { status: 'ready', household, revision } : { status: 'empty' });
  }

  private setState(state: StoreState) {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
