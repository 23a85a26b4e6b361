import {
  type EntryRow,
  FORMAT_VERSION,
  LIVE_TABLES,
  NewerFormatError,
  type RecordRow,
  type Storage,
} from './storage';

type Parameters = (string | number | null)[];

/** The part of expo-sqlite's database that storage uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameters): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqlFile {
  open(): Promise<SqlDatabase>;
  remove(): Promise<void>;
}

const SCHEMA = `
  CREATE TABLE revision (value TEXT);
  INSERT INTO revision VALUES (NULL);
  CREATE TABLE records (tbl TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (tbl, id));
  CREATE TABLE entries (seq INTEGER PRIMARY KEY, kind TEXT NOT NULL, occurrenceKey TEXT, json TEXT NOT NULL);
  CREATE INDEX entries_by_kind ON entries (kind);
  CREATE INDEX entries_by_occurrence ON entries (occurrenceKey) WHERE occurrenceKey IS NOT NULL;
  PRAGMA user_version = ${FORMAT_VERSION};`;

const SELECT_RECORDS = 'SELECT tbl AS "table", id, json FROM records';

/** Calls must not overlap, as they share one connection. The store sends them one at a time. */
export function sqliteStorage(file: SqlFile): Storage {
  let connection: SqlDatabase | undefined;

  async function close() {
    await connection?.closeAsync();
    connection = undefined;
  }

  /** `work` is told whether the file holds a database yet. */
  async function transaction<T>(
    mode: 'DEFERRED' | 'IMMEDIATE',
    work: (db: SqlDatabase, exists: boolean) => Promise<T>,
  ): Promise<T> {
    if (!connection) {
      connection = await file.open();
      await connection.execAsync('PRAGMA busy_timeout = 2000');
    }
    const db = connection;
    try {
      await db.execAsync(`BEGIN ${mode}`);
      const [header] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
      const version = header?.user_version ?? 0;
      if (version > FORMAT_VERSION) throw new NewerFormatError();
      const result = await work(db, version > 0);
      await db.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and then refuses a second rollback.
      await db.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  const select = <Row>(sql: string, parameters: Parameters) =>
    transaction('DEFERRED', async (db, exists) => (exists ? db.getAllAsync<Row>(sql, parameters) : []));

  async function revisionOf(db: SqlDatabase) {
    const [row] = await db.getAllAsync<{ value: string | null }>('SELECT value FROM revision', []);
    return row?.value ?? null;
  }

  return {
    load: () =>
      transaction('DEFERRED', async (db, exists) => {
        if (!exists) return { revision: null, rows: [] };
        const live = `${SELECT_RECORDS} WHERE tbl IN (${LIVE_TABLES.map(() => '?').join()})`;
        return {
          revision: await revisionOf(db),
          rows: await db.getAllAsync<RecordRow>(live, [...LIVE_TABLES]),
        };
      }),

    commit: (changes, revision) =>
      transaction('IMMEDIATE', async (db, exists) => {
        if ((exists ? await revisionOf(db) : null) !== revision.from) return false;
        if (!exists) await db.execAsync(SCHEMA);
        for (const { table, id } of changes.deleteRecords) {
          await db.runAsync('DELETE FROM records WHERE tbl = ? AND id = ?', [table, id]);
        }
        for (const { table, id, json } of changes.putRecords) {
          await db.runAsync('INSERT OR REPLACE INTO records VALUES (?, ?, ?)', [table, id, json]);
        }
        for (const seq of changes.deleteEntries)
          await db.runAsync('DELETE FROM entries WHERE seq = ?', [seq]);
        for (const { seq, kind, occurrenceKey, json } of changes.putEntries) {
          await db.runAsync('INSERT INTO entries VALUES (?, ?, ?, ?)', [seq, kind, occurrenceKey, json]);
        }
        await db.runAsync('UPDATE revision SET value = ?', [revision.to]);
        return true;
      }),

    entries({ kind, occurrenceKey, beforeSeq = Number.MAX_SAFE_INTEGER, afterSeq = -1, limit = -1 }) {
      const filters = Object.entries({ kind, occurrenceKey }).filter(
        (filter): filter is [string, string] => filter[1] !== undefined,
      );
      const where = filters.map(([column]) => ` AND ${column} = ?`).join('');
      return select<EntryRow>(
        `SELECT * FROM entries WHERE seq < ? AND seq > ?${where} ORDER BY seq DESC LIMIT ?`,
        [beforeSeq, afterSeq, ...filters.map(([, value]) => value), limit],
      );
    },

    finished: (id) =>
      select(`${SELECT_RECORDS} WHERE tbl = 'finished'${id ? ' AND id = ?' : ''}`, id ? [id] : []),

    async erase() {
      await close();
      await file.remove();
    },

    close,
  };
}
