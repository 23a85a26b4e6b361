import { rm } from 'node:fs/promises';

import Database from 'libsql';

import type { SqlDatabase, SqlFile } from '@/device/storage/sqlite-storage';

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
    remove: () => rm(path, { force: true }),
  };
}
