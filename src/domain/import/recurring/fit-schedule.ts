import { civil, type Day, dayOf, weekday } from '../../calendar/day';
import type { HolidayRegion } from '../../calendar/working-days';
import type { Repeat, Rule, Series } from '../../records';
import { ruleDates } from '../../series/rule';
import { commonest, count } from '../collections';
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

type Candidate = Pick<Fit['rule'], 'first' | 'repeat'>;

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
/** A weekend moves a date by up to this many days. */
const SHIFT_REACH = 2;
const WIDEST_SLACK = Math.max(...CADENCES.map(({ slack }) => slack));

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
  const monthEnd = seen.some((date) => date >= 28) ? [31] : [];
  const dates = new Set([...monthEnd, commonest(seen) ?? 1, ...seen]);
  for (const day of days) {
    for (let near = day - SHIFT_REACH; near <= day + SHIFT_REACH; near++)
      if (weekday(near) % 6 === 0) dates.add(civil(near).date);
  }
  return [...dates];
}

/** Rules without a shift that start before the first payment. */
function candidates(days: Day[], { repeat, period, twice }: Cadence): Candidate[] {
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

/** How well the payments fall on a rule's dates. It gives up as soon as it cannot reach `toBeat`. */
function measure(
  dates: Day[],
  slack: number,
  all: Transaction[],
  kind: Series['kind'],
  toBeat: number,
): Omit<Fit, 'rule' | 'period'> | undefined {
  const usualCents = all[all.length >> 1]?.cents ?? 0;
  const [payments, offsets]: [Transaction[], number[]] = [[], []];
  let next = 0;
  let gap = 0;
  let cost = 0;
  let missed = 0;
  let lastDate = 0;
  for (let index = 0; index < dates.length && next < all.length; index++) {
    const date = dates[index] ?? 0;
    let payment: Transaction | undefined;
    let nearest = Infinity;
    for (let it = all[next]; it && it.day <= date + slack; it = all[++next]) {
      const distance = Math.abs(it.day - date) + Math.abs(it.cents / usualCents - 1);
      if (it.day < date - slack || distance >= nearest) continue;
      payment = it;
      nearest = distance;
    }
    if (payment) {
      const offset = payment.day - date;
      // A bill that comes before its date, or pay that comes after it, is the error that hurts.
      const hurts = kind === 'bill' ? offset < 0 : offset > 0;
      if (offset !== 0) cost += 0.08 + Math.abs(offset) * (hurts ? 0.1 : 0.05);
      payments.push(payment);
      offsets.push(offset);
      lastDate = date;
      missed += gap;
      gap = 0;
    } else if (payments.length > 0) gap++;
    if (all.length - 2 * (next - payments.length) - missed * 0.6 - cost <= toBeat) return undefined;
  }
  const score = 2 * payments.length - all.length - missed * 0.6 - cost;
  return score > toBeat ? { payments, offsets, lastDate, missed, score } : undefined;
}

/** The rule that explains these payments best, if any is plausible. They are oldest first. */
export type FitSchedule = (payments: Transaction[], kind: Series['kind']) => Fit | undefined;

/** For one file, whose last day is `end`. Its payees try the same rules, so their dates are worked out once. */
export function scheduleFitter(holidays: HolidayRegion | null, end: Day): FitSchedule {
  const known = new Map<string, Day[]>();
  function datesOf({ first, repeat }: Candidate, period: number, shift: Rule['shift']): Day[] {
    const { on } = repeat;
    const key = `${first} ${period} ${shift} ${on && ('dates' in on ? on.dates : `${on.nth} ${on.weekday}`)}`;
    let dates = known.get(key);
    if (!dates) {
      dates = ruleDates({ first, repeat, shift }, holidays, { through: end + WIDEST_SLACK }).slice(1);
      known.set(key, dates);
    }
    return dates;
  }

  return (payments, kind) => {
    const days = payments.map(({ day }) => day);
    let top: Fit | undefined;
    // Money that often moves at weekends is not shifted off them.
    const shifts =
      count(days, (day) => weekday(day) % 6 === 0) > days.length / 4 ? SHIFTS.slice(0, 1) : SHIFTS;
    for (const cadence of CADENCES) {
      if (!isPlausible(days, cadence)) continue;
      const { period, slack } = cadence;
      const rules = candidates(days, cadence);
      for (const shift of shifts) {
        for (const rule of rules) {
          const toBeat = top ? top.score + 1e-6 : -Infinity;
          const fit = measure(datesOf(rule, period, shift), slack, payments, kind, toBeat);
          if (fit) top = { ...fit, rule: { ...rule, shift }, period };
          if (fit?.score === payments.length) return top;
        }
      }
    }
    return top;
  };
}
