import type { ZodMiniType } from 'zod/mini';

import type { EntryRow, RecordRow, Table } from '@/device/storage/storage';
import {
  type Account,
  accountSchema,
  type Entry,
  entrySchema,
  type Series,
  seriesSchema,
  type Settings,
  settingsSchema,
  type WhatIf,
  whatIfSchema,
} from '@/domain/records';
import { keyOf } from '@/domain/series/occurrences';

import { DamageError } from './trouble';

export interface RecordOf {
  settings: Settings;
  account: Account;
  series: Series;
  finished: Series;
  whatIfs: WhatIf;
}

const SCHEMAS: { [T in Table]: ZodMiniType<RecordOf[T]> } = {
  settings: settingsSchema,
  account: accountSchema,
  series: seriesSchema,
  finished: seriesSchema,
  whatIfs: whatIfSchema,
};

/** The id of the only row of `settings` and of `account`. */
export const ONLY_ROW = 'only';

export class BadRowError extends DamageError {
  constructor(what: string, cause?: unknown) {
    super(`A stored record cannot be read (${what}).`, { cause });
  }
}

function decode<T>(schema: ZodMiniType<T>, json: string, what: string): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new BadRowError(what, error);
  }
}

export function decodeRecord<T extends Table>(table: T, json: string): RecordOf[T] {
  return decode(SCHEMAS[table], json, table);
}

export const decodeEntry = (row: EntryRow): Entry => decode(entrySchema, row.json, 'history');

/** Checked on the way out too, so that nothing is written that could not be read back. */
export function encodeRecord<T extends Table>(table: T, id: string, record: RecordOf[T]): RecordRow {
  return { table, id, json: JSON.stringify(SCHEMAS[table].parse(record)) };
}

export const encodeEntry = (entry: Entry): EntryRow => checkedEntryRow(entrySchema.parse(entry));

/** For an entry that has just been through its schema. */
export function checkedEntryRow(entry: Entry): EntryRow {
  const { seq, kind, occurrence } = entry;
  return { seq, kind, occurrenceKey: occurrence ? keyOf(occurrence) : null, json: JSON.stringify(entry) };
}
