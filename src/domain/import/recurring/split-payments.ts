import { civil } from '../../calendar/day';
import { groupBy } from '../collections';
import { byDay, type Transaction } from '../statement/statement';

/** Weekends spread one bill's dates, but leave no gap as wide as this. */
const GAP_DAYS = 4;
const MOST_PAYMENTS = 40;

/** Two payments on one day belong to two bills: the larger to one, and the smaller to the other. */
function splitSameDay(payments: Transaction[]): Transaction[][] {
  const ranked = groupBy(payments, ({ day }) => day).flatMap((sameDay) =>
    sameDay.sort((a, b) => a.cents - b.cents).map((payment, rank) => ({ payment, rank })),
  );
  return groupBy(ranked, ({ rank }) => rank).map((lane) => lane.map(({ payment }) => payment).sort(byDay));
}

/** Parts one payee's payments by when in the month they fall. */
export function splitByDayOfMonth(payments: Transaction[]): Transaction[][] {
  if (payments.length > MOST_PAYMENTS) return [];
  const dated = payments
    .map((payment) => ({ payment, date: civil(payment.day).date }))
    .sort((a, b) => a.date - b.date);
  const lanes: Transaction[][] = [];
  dated.forEach(({ payment, date }, index) => {
    if (date - (dated[index - 1]?.date ?? -Infinity) >= GAP_DAYS) lanes.push([]);
    lanes.at(-1)?.push(payment);
  });
  const wrapsAround = (dated[0]?.date ?? 0) + 30 - (dated.at(-1)?.date ?? 0) < GAP_DAYS;
  if (wrapsAround && lanes.length > 1) lanes[0]?.push(...(lanes.pop() ?? []));
  return lanes.flatMap(splitSameDay);
}
