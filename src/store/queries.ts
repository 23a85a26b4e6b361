import type { Day } from '@/domain/calendar/day';
import { mayBePending, PENDING_DAYS } from '@/domain/plan/check-in';
import type { Entry } from '@/domain/records';

import type { History } from './history';

const PAGE = 50;

/** Payments that the bank may not show yet, newest first. */
export async function recentPayments(history: History, today: Day): Promise<Entry[]> {
  const found: Entry[] = [];
  for (let beforeSeq: number | undefined; ;) {
    const page = await history.entries({ beforeSeq, limit: PAGE });
    found.push(...page.filter((entry) => mayBePending(entry, today)));
    const oldest = page[PAGE - 1];
    if (!oldest || oldest.day < today - PENDING_DAYS) return found;
    beforeSeq = oldest.seq;
  }
}
