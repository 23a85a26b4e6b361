import { sweepSharedFiles } from './share-file';

/** Removes all that the app keeps outside its database. */
export async function wipeDevice(): Promise<void> {
  sweepSharedFiles();
}
