import { dateOrderOf } from '../calendar/day-format';
import type { Sheet } from './layout/sheet';
import type { Order } from './text/dates';

export interface DayOrder {
  order: Order;
  /** One of the bill's own dates can be read no other way. */
  proven: boolean;
}

const STATE_AND_ZIP =
  /[A-Za-z][, ] ?(?:A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]) ?\d{5}(?!\d)/;

const regionOrders = new Map<string, Order>();

function regionOrder(locale: string): Order {
  const order = regionOrders.get(locale) ?? (dateOrderOf(locale) === 'dmy' ? 'dayFirst' : 'monthFirst');
  regionOrders.set(locale, order);
  return order;
}

export const otherOrder = (order: Order): Order => (order === 'dayFirst' ? 'monthFirst' : 'dayFirst');

/** How this bill writes 12/04: by its other dates, then by where it seems to come from, then by the region. */
export function dayOrderOf(sheet: Sheet, locale: string): DayOrder {
  const dates = sheet.cells.flatMap((cell) => cell.dates).filter((date) => date.numeric);
  if (dates.length === 0) return { order: 'dayFirst', proven: false };
  const only = (order: Order) =>
    dates.filter((date) => date.hasYear && date[otherOrder(order)] === null).length;
  const lead = only('dayFirst') - only('monthFirst');
  if (lead !== 0) return { order: lead > 0 ? 'dayFirst' : 'monthFirst', proven: true };

  const american = sheet.cells.some(({ text }) => STATE_AND_ZIP.test(text));
  const dollars = sheet.cells.some(({ text }) => text.includes('$'));
  const european =
    sheet.notices.has('dayFirst') ||
    (!dollars && (dates.some((date) => date.dotted) || sheet.cells.some(({ text }) => /[£€]/.test(text))));
  if (european && !american) return { order: 'dayFirst', proven: false };
  return { order: american && dollars && !european ? 'monthFirst' : regionOrder(locale), proven: false };
}
