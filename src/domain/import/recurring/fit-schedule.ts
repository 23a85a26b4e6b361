import { civil, type Day, dayOf, weekday } from '../../calendar/day';
import type { HolidayRegion } from '../../calendar/working-days';
import type { Repeat, Rule, Series } from '../../records';
import { ruleDates } from '../../series/rule';
import { best, commonest, count } from '../collections';
import type { Transaction } from '../statement/statement';

/** A rule, and the payments that fall on its dates. */
export interface Fit {
  rule: Rule & { repeat: Repeat };
  /** The usual days between payments. */
  period: number;
  payments: Transaction[];
  /** How many days after its date each payment was made. */
  offsets: number[];
  /** The rule's date for the last payment. */
  lastDate: Day;
  /** Dates between the first payment and the last that had none. */
  missed: number;
  score: number;
}

interface Cadence {
  period: number;
  /** How far a payment may be from its date. */
  slack: number;
  repeat: Repeat;
  twice?: true;
}

const MONTH = 365.25 / 12;
const weeks = (every: number, slack: number): Cadence => ({
  period: every * 7,
  slack,
  repeat: { every, unit: 'week' },
});
const months = (every: number, slack: number): Cadence => ({
  period: every * MONTH,
  slack,
  repeat: { every, unit: 'month' },
});

/** Of two that fit alike, the first is taken. */
const CADENCES: Cadence[] = [
  months(1, 5),
  weeks(2, 3),
  weeks(1, 2),
  { ...months(1, 3), period: MONTH / 2, twice: true },
  weeks(4, 3),
  months(3, 7),
  months(2, 5),
  months(6, 7),
  { period: 365.25, slack: 10, repeat: { every: 1, unit: 'year' } },
];
const SHIFTS: Rule['shift'][] = ['none', 'later', 'earlier'];
/** A weekend with a holiday moves a date by up to this many days. */
const SHIFT_REACH = 3;

/** A cheap test that spares nearly every shop the search for a rule. */
function isPlausible(days: Day[], { period, slack, twice }: Cadence): boolean {
  const span = (days.at(-1) ?? 0) - (days[0] ?? 0);
  const dates = span / period + 1;
  if (days.length > (dates + 0.5) * 1.35 || days.length < dates * 0.6 || (twice && days.length < 4))
    return false;
  const isFollowed = (day: Day, index: number) =>
    days.slice(index + 1, index + 4).some((later) => Math.abs(later - day - period) <= slack + 1.5);
  return count(days, isFollowed) >= Math.max(1, (days.length - 1) * 0.45);
}

/** The dates of the month that the payments fall on, then those that a shift could have moved there. */
function datesOfMonth(days: Day[]): number[] {
  const seen = days.map((day) => civil(day).date);
  const shifted = days.flatMap((day) =>
    Array.from({ length: SHIFT_REACH * 2 + 1 }, (_, step) => day + step - SHIFT_REACH)
      .filter((near) => weekday(near) % 6 === 0 && Math.abs(near - day) <= 2)
      .map((near) => civil(near).date),
  );
  const monthEnd = seen.some((date) => date >= 28) ? [31] : [];
  return [...new Set([...monthEnd, commonest(seen) ?? 1, ...seen, ...shifted])];
}

/** Rules without a shift that start before the first payment. */
function candidates(
  days: Day[],
  { repeat, period, twice }: Cadence,
): Pick<Fit['rule'], 'first' | 'repeat'>[] {
  const [start = 0] = days;
  if (repeat.unit === 'week') {
    const phases = new Set(days.map((day) => (day - start) % period));
    return [...phases].map((phase) => ({ first: start + phase - 2 * period, repeat }));
  }
  const { year, month, date } = civil(start);
  const step = repeat.unit === 'year' ? 12 : repeat.every;
  // The engine keeps a first date as it is given, so it lies well before the payments, in their cycle.
  const from = (on: Repeat['on'], near: number) => {
    const nearestMonth = month + Math.round((date - near) / MONTH);
    return { first: dayOf(year, nearestMonth - step, Math.min(near, 28)), repeat: { ...repeat, on } };
  };
  const dates = datesOfMonth(days.slice(-8));
  if (twice) {
    const pairs = dates.flatMap((early) =>
      dates.filter((late) => Math.abs(late - early - 15) <= 2).map((late) => [early, late]),
    );
    return pairs.map((pair) => from({ dates: pair }, pair[0] ?? 1));
  }
  const rules = dates.map((it) => from({ dates: [it] }, it));
  const usual = commonest(days.map(weekday)) ?? 0;
  if (days.length >= 4 && count(days, (day) => weekday(day) === usual) >= days.length * 0.8) {
    for (const nth of [1, 2, 3, 4, -1] as const)
      rules.push(from({ nth, weekday: usual }, nth < 0 ? 27 : nth * 7 - 3));
  }
  return rules;
}

function measure(
  rule: Fit['rule'],
  cadence: Cadence,
  all: Transaction[],
  kind: Series['kind'],
  holidays: HolidayRegion | null,
): Fit {
  const { period, slack } = cadence;
  const fit: Fit = { rule, period, payments: [], offsets: [], lastDate: 0, missed: 0, score: 0 };
  const usualCents = all[all.length >> 1]?.cents ?? 0;
  let [next, gap, cost] = [0, 0, 0];
  for (const date of ruleDates(rule, holidays, { through: (all.at(-1)?.day ?? 0) + slack }).slice(1)) {
    const near: Transaction[] = [];
    for (let it = all[next]; it && it.day <= date + slack; it = all[++next])
      if (it.day >= date - slack) near.push(it);
    const payment = best(near, ({ day, cents }) => -Math.abs(day - date) - Math.abs(cents / usualCents - 1));
    if (!payment) {
      if (fit.payments.length > 0) gap++;
      continue;
    }
    const offset = payment.day - date;
    // A bill that comes before its date, or pay that comes after it, is the error that hurts.
    const hurts = kind === 'bill' ? offset < 0 : offset > 0;
    if (offset !== 0) cost += 0.08 + Math.abs(offset) * (hurts ? 0.1 : 0.05);
    fit.payments.push(payment);
    fit.offsets.push(offset);
    fit.lastDate = date;
    fit.missed += gap;
    gap = 0;
  }
  fit.score = 2 * fit.payments.length - all.length - fit.missed * 0.6 - cost;
  return fit;
}

/** The rule that explains these payments best, if any is plausible. They are oldest first. */
export function fitSchedule(
  payments: Transaction[],
  kind: Series['kind'],
  holidays: HolidayRegion | null,
): Fit | undefined {
  const days = payments.map(({ day }) => day);
  let top: Fit | undefined;
  // Money that often moves at weekends is not shifted off them.
  const shifts = count(days, (day) => weekday(day) % 6 === 0) > days.length / 4 ? SHIFTS.slice(0, 1) : SHIFTS;
  for (const cadence of CADENCES.filter((it) => isPlausible(days, it))) {
    const rules = candidates(days, cadence);
    for (const shift of shifts) {
      for (const rule of rules) {
        const fit = measure({ ...rule, shift }, cadence, payments, kind, holidays);
        if (fit.score === payments.length) return fit;
        if (!top || fit.score > top.score + 1e-6) top = fit;
      }
    }
  }
  return top;
}
