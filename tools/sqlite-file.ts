import { readFile, rename, rm } from 'node:fs/promises';

import Database from 'libsql';

import type { SqlDatabase, SqlFile } from '@/device/storage/sqlite-storage';
import { DAMAGED_SUFFIX } from '@/device/storage/storage';

/** A real SQLite file behind expo-sqlite's interface, for tools and tests. */
export function sqliteFile(path: string): SqlFile {
  return {
    async open(): Promise<SqlDatabase> {
      const db = new Database(path);
      return {
        execAsync: async (sql) => void db.exec(sql),
        runAsync: async (sql, parameters) => db.prepare(sql).run(parameters),
        getAllAsync: async <Row>(sql: string, parameters: unknown[]) =>
          db.prepare(sql).all(parameters) as Row[],
        closeAsync: async () => void db.close(),
      };
    },
    bytes: () => readFile(path),
    setAside: () => rename(path, path.replace(/(\.db)?$/, `${DAMAGED_SUFFIX}$1`)),
    remove: () => rm(path, { force: true }),
  };
}
