import { type Changes, type Contents, replacement, type Storage } from '@/device/storage/storage';

import { overwrite } from './copies';
import { Turns } from './turns';

export interface Commit {
  changes: Changes;
  revision: { from: string | null; to: string };
}

/** The data in use, as the copy sees it. */
export interface Original {
  /** Null unless it was read without trouble and holds a household. */
  revision(): string | null;
  /** Rejects unless every row can be read. */
  checkedContents(): Promise<Contents>;
}

/** Long enough for the screen to have drawn the command's result. */
const AFTER_COMMIT_MS = 500;
const AFTER_START_MS = 3000;

/**
 * A second database that repeats each commit a moment later. It is fed what the commands wrote, so
 * damage to the original never reaches it, and its cost does not grow with history. Only when it has
 * missed a commit is the original read whole, and then checked before the old copy goes.
 */
export class LastGoodCopy {
  private waiting: Commit[] = [];
  private inDoubt = true;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly turns = new Turns();

  constructor(
    private readonly storage: Storage,
    private readonly original: Original,
  ) {}

  /** The app may have been ended before the copy had its last commit. */
  start() {
    this.timer ??= setTimeout(() => void this.update(), AFTER_START_MS);
  }

  follow(commit: Commit) {
    this.waiting.push(commit);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.update(), AFTER_COMMIT_MS);
  }

  /** Never rejects: after a failure the older copy stays, and the next update tries again. */
  update(): Promise<void> {
    return this.turns.take(async () => {
      for (const commit of this.waiting.splice(0)) {
        if (!(await this.repeat(commit).catch(() => false))) this.inDoubt = true;
      }
      if (this.inDoubt) await this.catchUp().catch(() => undefined);
    });
  }

  /** Keeps updates away during the work, which may wait for the original but not for `update`. */
  whileStill<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.take(work);
  }

  /** Drops the commits that it has not repeated yet. */
  forget() {
    clearTimeout(this.timer);
    this.waiting = [];
  }

  private async repeat({ changes, revision }: Commit): Promise<boolean> {
    if (!changes.replaceAll) return this.storage.commit(changes, revision);
    await overwrite(this.storage, changes, revision.to);
    return true;
  }

  private async catchUp() {
    const wanted = this.original.revision();
    if (wanted === null) return;
    const held = await this.storage.load().catch(() => null);
    if (held?.revision !== (this.waiting[0]?.revision.from ?? wanted)) {
      const contents = await this.original.checkedContents();
      await overwrite(this.storage, replacement(contents), contents.revision ?? wanted);
      this.waiting.splice(0, this.waiting.findIndex(({ revision }) => revision.to === contents.revision) + 1);
    }
    this.inDoubt = false;
  }
}
