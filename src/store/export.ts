import type { Day } from '@/domain/calendar/day';
import { entriesCsv, planCsv } from '@/domain/export-csv';
import type { Household } from '@/domain/records';

import type { History } from './history';
import { pause } from './slices';

const LINES_AT_ONCE = 500;

/** Everything as CSV. History is read a slice at a time, so that ten years of it do not freeze the screen. */
export async function csvOf(history: History, household: Household, today: Day, decimalMark: '.' | ',') {
  const finished = await history.finished();
  const parts = [planCsv(household, finished, today, decimalMark)];
  for (let beforeSeq: number | undefined; ; await pause()) {
    const entries = await history.entries({ beforeSeq, limit: LINES_AT_ONCE });
    parts.push(entriesCsv(entries, decimalMark));
    beforeSeq = entries[LINES_AT_ONCE - 1]?.seq;
    if (beforeSeq === undefined) return parts.join('');
  }
}
