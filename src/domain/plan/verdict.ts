import type { Format } from '../format';
import { sumCents } from '../money/money-format';
import type { Household, WhatIf } from '../records';
import { type Flow, lowestDay, type PlanDay, walkDays } from './flows';
import { LOOK_AHEAD_AFTER_PAYDAY, type Plan } from './plan';

export interface Verdict {
  fits: boolean;
  text: string;
}

const flowsOf = (days: PlanDay[], kind: Flow['kind']) =>
  days.flatMap((day) => day.flows).filter((flow) => flow.kind === kind);

const largestBill = (days: PlanDay[]) => flowsOf(days, 'bill').sort((a, b) => a.cents - b.cents)[0];

/** In one line, whether a what-if fits. `staged` is the household with it. */
export function verdictOn(
  { kind, date }: Pick<WhatIf, 'kind' | 'date'>,
  staged: Household,
  { before, after }: Record<'before' | 'after', Plan>,
  format: Format,
): Verdict {
  const { today } = before;
  const { bufferCents } = staged.settings;
  const isPurchase = kind === 'purchase';
  // A purchase beyond the look-ahead changes none of the plan's figures, which does not make it fit.
  const lastDay = today + after.days.length - 1;
  const through = date < after.afterWindow ? lastDay : Math.max(lastDay, date + LOOK_AHEAD_AFTER_PAYDAY);
  const walk = isPurchase ? walkDays(staged, today, through) : after.days;
  const days = isPurchase ? walk.slice(Math.max(0, date - today)) : walk;

  const low = lowestDay(days);
  if (low.sureCents < bufferCents) {
    const bill = largestBill([low]);
    // From the look-ahead's floor, so that it is the amount that Home will ask for.
    const floorCents = lowestDay(after.days).sureCents - after.freeCents;
    const short = `${format.short(floorCents - low.sureCents)} short`;
    const when = low.date === today ? 'today' : `on ${format.day(low.date)}`;
    const until = after.unconfirmedPay.length > 0 ? ', until your pay arrives' : '';
    const gap = `${short} ${bill ? `for ${bill.name} ` : ''}${when}${until}`;
    const text = isPurchase ? `This does not fit. You would be ${gap}.` : `You would still be ${gap}.`;
    return { fits: false, text };
  }
  if (!isPurchase) {
    const wasShort = lowestDay(before.days).sureCents < bufferCents;
    return {
      fits: true,
      text: wasShort ? 'This would close the gap.' : 'Your bills are covered without it.',
    };
  }

  const fromSavings = Math.max(
    before.sum.lessSavedCents - after.sum.lessSavedCents,
    Math.min(0, before.freeCents) - after.freeCents,
  );
  const [saved, ...more] = after.saveUps;
  if (fromSavings > 0 && saved) {
    const name = more.length > 0 ? 'later bills' : saved.occurrence.series.name;
    return { fits: false, text: `This takes ${format.short(fromSavings)} of what is saved for ${name}.` };
  }

  let plannedCents = 0;
  for (const day of walk) {
    plannedCents += sumCents(day.flows, (flow) =>
      flow.kind === 'planned' && !flow.unconfirmed ? flow.cents : 0,
    );
    if (day.date >= date && day.sureCents - plannedCents < bufferCents)
      return { fits: false, text: 'This fits only if your planned pay comes.' };
  }
  const bill = largestBill(days);
  return { fits: true, text: bill ? `This fits. ${bill.name} stays covered.` : 'This fits.' };
}
