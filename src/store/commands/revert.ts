import type { Table } from '@/device/storage/storage';
import type { Account, Series, Settings, WhatIf } from '@/domain/records';

import { type Draft, type RecordChange, Refusal } from '../draft';
import type { Lookup } from '../planner-store';
import { encodeRecord, type RecordOf } from '../rows';

/** The counter only ever goes up, so it is no part of what a command did. */
function comparable({ table, id }: RecordChange, record: RecordOf[Table] | undefined) {
  return record && encodeRecord(table, id, table === 'account' ? { ...record, counter: 0 } : record).json;
}

/** Puts back exactly what a command changed. It refuses when one of those records has changed since. */
export const revert = (done: Draft): Lookup => ({
  async prepare(history) {
    const changes = [...done.records.values()].filter(
      (it) => comparable(it, it.before) !== comparable(it, it.after),
    );
    const finished: Series[] = [];
    for (const { table, id } of changes)
      if (table === 'finished') finished.push(...(await history.finished(id)));

    return (draft) => {
      const { settings, account, series, whatIfs } = draft.household;
      const current = ({ table, id }: RecordChange) =>
        table === 'settings' || table === 'account'
          ? { settings, account }[table]
          : { series, whatIfs, finished }[table].find((record) => record.id === id);
      if (
        changes.some((change) => comparable(change, current(change)) !== comparable(change, change.after))
      ) {
        throw new Refusal('That has changed since, so it cannot be undone.');
      }

      for (const { table, id, before, after } of changes) {
        if (table === 'settings') draft.setSettings(before as Settings);
        else if (table === 'account') draft.setAccount({ ...(before as Account), counter: account.counter });
        else if (table === 'whatIfs' && before) draft.putWhatIf(before as WhatIf);
        else if (table === 'whatIfs') draft.removeWhatIf(id);
        else if (before) draft.putSeries(before as Series);
        else if (table === 'series') draft.removeSeries(id);
        else draft.takeFinished(after as Series);
      }
      draft.removedEntries.push(...done.addedEntries);
      draft.addedEntries.push(...done.removedEntries);
    };
  },
});
