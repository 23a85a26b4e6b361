import type { Day } from '../calendar/day';
import type { Cents } from '../money/money-format';
import type { Household, WhatIf } from '../records';
import { type Occurrence, openOccurrences } from '../series/occurrences';
import { ruleDates } from '../series/rule';

/** Money that moves on a day of the plan. */
export interface Flow {
  kind: 'bill' | 'income' | 'purchase' | 'planned';
  name: string;
  /** The day that it falls on: today, for anything overdue. */
  date: Day;
  /** Negative for money out. */
  cents: Cents;
  /** Money in that is dated today or earlier. It is drawn, but nothing may lean on it. */
  unconfirmed: boolean;
  occurrence?: Occurrence;
}

export interface PlanDay {
  date: Day;
  flows: Flow[];
  /** The end-of-day balance that the forecast draws. */
  balanceCents: Cents;
  /** The same, if unconfirmed pay does not come. */
  sureCents: Cents;
}

export function whatIfDates({ date, repeat }: WhatIf, through: Day): Day[] {
  return ruleDates({ first: date, repeat, shift: 'none' }, null, { through });
}

/** The one day-by-day walk, from today through a last day, that everything shown is read from. */
export function walkDays(household: Household, today: Day, through: Day): PlanDay[] {
  const days: PlanDay[] = [];
  for (let date = today; date <= through; date++)
    days.push({ date, flows: [], balanceCents: 0, sureCents: 0 });

  const add = (kind: Flow['kind'], name: string, due: Day, cents: Cents, occurrence?: Occurrence) => {
    const date = due < today ? today : due;
    days[date - today]?.flows.push({
      kind,
      name,
      date,
      cents,
      unconfirmed: cents > 0 && due <= today,
      occurrence,
    });
  };
  for (const series of household.series) {
    const sign = series.kind === 'bill' ? -1 : 1;
    for (const open of openOccurrences(series, household.settings.holidays, { through })) {
      add(series.kind, series.name, open.date, sign * open.dueCents, open);
    }
  }
  for (const whatIf of household.whatIfs) {
    for (const date of whatIfDates(whatIf, through)) {
      if (whatIf.kind === 'purchase') add('purchase', whatIf.label, date, -whatIf.amountCents);
      else if (date >= today) add('planned', whatIf.label, date, whatIf.amountCents);
    }
  }

  let balanceCents = household.account.balanceCents;
  let sureCents = balanceCents;
  for (const day of days) {
    for (const flow of day.flows) {
      balanceCents += flow.cents;
      if (!flow.unconfirmed) sureCents += flow.cents;
    }
    day.balanceCents = balanceCents;
    day.sureCents = sureCents;
  }
  return days;
}

/** Of equal outflows, the first. */
export function largestOutflow(days: readonly PlanDay[]): Flow | null {
  let largest: Flow | null = null;
  for (const day of days)
    for (const flow of day.flows) if (flow.cents < (largest?.cents ?? 0)) largest = flow;
  return largest;
}

/** The first day with the lowest sure balance. A walk always holds today. */
export function lowestDay(days: readonly PlanDay[]): PlanDay {
  return days.reduce((lowest, day) => (day.sureCents < lowest.sureCents ? day : lowest));
}
