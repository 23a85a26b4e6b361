import { mkdir } from '@dr.pogodin/react-native-fs';
import { Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { widgetsDirectory } from 'expo-widgets';

import { notesFolder } from './notes';

const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));

/** Creates the folder if need be. The flag covers whatever is put in it later. */
const exclude = (path: string) => mkdir(path, { NSURLIsExcludedFromBackupKey: true });

/** Call it at every launch: Apple warns that file operations can reset the flag. */
export async function excludeFromCloudBackups(): Promise<void> {
  await exclude(defaultDatabaseDirectory);
  await exclude(pathOf(notesFolder().uri));
  // The widget's timeline is in the app group's UserDefaults. A build without the group has none.
  if (widgetsDirectory) await exclude(pathOf(Paths.join(widgetsDirectory, '..', 'Library', 'Preferences')));
}
