import { createStore } from 'tinybase/store';

import type { Changes, LiveTable, RecordRow } from '@/device/storage/storage';
import type { Household } from '@/domain/records';

import { BadRowError, decodeRecord, ONLY_ROW, type RecordOf } from './rows';

/**
 * The stored rows that the plan needs, in TinyBase. It works out what a reload or a commit really
 * changed, so the household and each record in it keep their identity until then.
 */
export class LiveTables {
  /** Null until onboarding is done. */
  household: Household | null = null;

  private readonly tables = createStore();
  private decoded = new Map<string, unknown>();
  private changed = false;

  constructor() {
    this.tables.addTablesListener(() => (this.changed = true));
  }

  /** Throws on a row that cannot be read. */
  replace(rows: readonly RecordRow[]) {
    this.update(() => {
      this.tables.delTables();
      this.put(rows);
    });
  }

  apply({ putRecords, deleteRecords }: Changes) {
    this.update(() => {
      for (const { table, id } of deleteRecords) this.tables.delRow(table, id);
      this.put(putRecords);
    });
  }

  private put(rows: readonly RecordRow[]) {
    for (const { table, id, json } of rows)
      if (table !== 'finished') this.tables.setCell(table, id, 'json', json);
  }

  private update(change: () => void) {
    this.tables.transaction(change);
    if (!this.changed) return;
    this.household = this.read();
    this.changed = false;
  }

  private read(): Household | null {
    const decoded = new Map<string, unknown>();
    const record = <T extends LiveTable>(table: T, id: string) => {
      const json = this.tables.getCell(table, id, 'json');
      if (typeof json !== 'string') throw new BadRowError(table);
      const value = (this.decoded.get(json) ?? decodeRecord(table, json)) as RecordOf[T];
      decoded.set(json, value);
      return value;
    };
    const list = <T extends 'series' | 'whatIfs'>(table: T) =>
      this.tables
        .getRowIds(table)
        .map((id) => record(table, id))
        .sort((a, b) => a.order - b.order);

    const household = this.tables.hasTables()
      ? {
          settings: record('settings', ONLY_ROW),
          account: record('account', ONLY_ROW),
          series: list('series'),
          whatIfs: list('whatIfs'),
        }
      : null;
    this.decoded = decoded;
    return household;
  }
}
