import { countOf } from '../calendar/day-format';
import type { Format } from '../format';
import type { Cents } from '../money/money-format';
import { type Phrase, phrase } from '../phrase';
import { lowestDay } from './flows';
import type { LookAhead, Plan, Warning } from './plan';

export function countdownText({ nextPayday, today, afterWindow }: Plan): string {
  if (nextPayday === null) return `Next ${afterWindow - today} days`;
  return nextPayday === today ? 'Payday' : `${countOf(nextPayday - today, 'day')} to payday`;
}

export function warningPhrase(
  { day, outflow, lowerDay }: Warning,
  awaitingPay: boolean,
  format: Format,
): Phrase {
  const low = format.short(day.sureCents);
  const until = [awaitingPay ? ' until your pay arrives' : ''];
  const first = outflow
    ? phrase`After ${`${outflow.name} (${format.short(-outflow.cents)})`} on ${[format.day(day.date)]}, balance projected to dip to ${low}${until}.`
    : phrase`Your balance of ${low} is below ${[day.sureCents < 0 ? 'zero' : 'your buffer']}${until}.`;
  if (!lowerDay) return first;
  return phrase`${first} It falls to ${format.short(lowerDay.sureCents)} on ${[format.day(lowerDay.date)]}.`;
}

/** How much more is needed, and by when, for no day to end below the buffer. */
export function remedyText(
  { day, lowerDay, lowerFrom }: Warning,
  bufferCents: Cents,
  format: Format,
): string {
  const by = day.date === format.today ? 'today' : `by ${format.day(day.date)}`;
  const first = `${format.short(bufferCents - day.sureCents)} more ${by}`;
  if (!lowerDay) return `${first} would clear it.`;
  const all = `${format.short(bufferCents - lowerDay.sureCents)} in all by ${format.day(lowerFrom ?? lowerDay.date)}`;
  return `${first}, and ${all}, would clear it.`;
}

export function lookAheadPhrase(lookAhead: LookAhead, plan: Plan, format: Format): Phrase {
  const { freeCents, outflow, planned, shortFrom } = lookAhead;
  const date = [format.day(lookAhead.date)];
  if (shortFrom !== null) {
    const sooner = shortFrom < lookAhead.date ? `, some of it by ${format.day(shortFrom)}` : '';
    return phrase`You need ${format.short(-freeCents)} more by ${date}${[sooner]}.`;
  }

  const gap = format.short(plan.safeCents - freeCents);
  const heldBack = plan.figureCents < plan.safeCents;
  if (planned) {
    const due = [format.day(planned.date)];
    return heldBack
      ? phrase`${gap} of planned pay, due ${due}, is held back.`
      : phrase`${gap} of this is planned pay, due ${due}.`;
  }
  if (heldBack) return phrase`${gap} is held back for ${outflow ? [`${outflow.name} on `] : []}${date}.`;
  const cause = outflow
    ? [`${outflow.name} on ${date[0]} needs the rest`]
    : [`the rest is needed by ${date[0]}`];
  return phrase`Only ${format.short(freeCents)} is free: ${cause}.`;
}

/** The room left in an overdraft on the forecast's lowest day, so that bills still to come are counted. */
export function overdraftText({ forecast, today }: Plan, limitCents: Cents, format: Format): string {
  const low = lowestDay(forecast);
  const left = low.sureCents + limitCents;
  const room =
    left < 0 ? `${format.short(-left)} over your limit` : `${format.short(left)} left before your limit`;
  return low.date === today ? room : `${room} on ${format.day(low.date)}`;
}
