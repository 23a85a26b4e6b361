import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { sqliteStorage } from './sqlite-storage';
import type { Storage } from './storage';

const FILE_NAME = 'planner.db';

export function deviceStorage(): Storage {
  return sqliteStorage({
    open: () => openDatabaseAsync(FILE_NAME),
    remove: () => deleteDatabaseAsync(FILE_NAME),
  });
}
