import { deviceCipher } from '@/device/device-cipher';
import type { PickedFile } from '@/device/picked-file';
import { type Archive, archiveOf } from '@/store/archive';
import { type BackupFile, BackupRefusal, openBackup, readBackup } from '@/store/backup/backup-file';
import { Refusal } from '@/store/draft';
import type { PlannerStore } from '@/store/planner-store';

export type CopyName = 'lastGood' | 'replaced';
export type Source = 'backup' | CopyName;

/** A `file` still needs its key. */
export type Reading = { archive: Archive } | { file: BackupFile } | { error: unknown };

/** `key` is this device's own, which opens the backups that it made without a question. */
export async function readPicked(picked: PickedFile, key: string | undefined): Promise<Reading> {
  let file: BackupFile | undefined;
  try {
    file = await readBackup(picked, deviceCipher).finally(picked.discard);
    return 'sealed' in file && !key ? { file } : { archive: await openBackup(file, deviceCipher, key) };
  } catch (error) {
    return file && error instanceof BackupRefusal && error.reason === 'wrongKey' ? { file } : { error };
  }
}

export async function readCopy(store: PlannerStore, name: CopyName): Promise<Reading> {
  try {
    const contents = await store.readCopy(name, (copy) => copy.dump());
    if (!contents?.revision) throw new Refusal('This copy is no longer there.');
    return { archive: await archiveOf(contents) };
  } catch (error) {
    return { error };
  }
}
