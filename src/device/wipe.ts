import { Paths } from 'expo-file-system';

import { notesFolder } from './notes';
import { clearReminders } from './notifications/schedule';
import { clearWidgets } from './widgets/widgets';

/** iOS keeps folders of its own in the cache, such as Snapshots, which an app may not remove. */
function emptyCache() {
  for (const item of Paths.cache.list()) {
    try {
      item.delete();
    } catch (error) {
      if (!/^(Snapshots|com\.apple\.)/.test(item.name)) throw error;
    }
  }
}

/** Removes all that the app keeps outside its database. One part's failure does not stop the others. */
export async function wipeDevice(): Promise<void> {
  const results = await Promise.allSettled([clearReminders(), clearWidgets(), (async () => emptyCache())()]);
  if (notesFolder().exists) for (const item of notesFolder().list()) item.delete();
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
