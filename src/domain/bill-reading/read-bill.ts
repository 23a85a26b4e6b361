import { civil, dayOf } from '../calendar/day';
import { dateOrderOf } from '../calendar/day-format';
import { MAX_NAME_LENGTH } from '../records';
import type { Page } from './page';
import type { BillReading, Field, ReadingContext } from './reading';

const guess = <Value>(value: Value | null): Field<Value> => ({ value, confidence: 'low', runnersUp: [] });

/** Proposes a bill's biller, amount and due date from what a recognizer saw. */
export function readBill(page: Page, { today, locale }: ReadingContext): BillReading {
  const text = page.lines.map((line) => line.text).join('\n');
  const name = page.lines.find((line) => /^\D{3,}$/.test(line.text))?.text.slice(0, MAX_NAME_LENGTH);
  const amount = /(?:total|due)\D{0,20}(\d{1,6})[.,](\d\d)/i.exec(text);
  const date = /due\D{0,20}(\d\d?)\/(\d\d?)/i.exec(text);
  const dueDate = guess<number>(null);
  if (date) {
    const dayFirst = dateOrderOf(locale) === 'dmy';
    const [month, day] = [Number(date[dayFirst ? 2 : 1]), Number(date[dayFirst ? 1 : 2])];
    dueDate.value = dayOf(civil(today).year, month, day);
    dueDate.runnersUp = [
      { value: dayOf(civil(today).year, day, month), label: dayFirst ? 'Month first' : 'Day first' },
    ];
  }
  return {
    biller: guess(name ?? null),
    amountCents: guess(Number(`${amount?.[1]}${amount?.[2]}`) || null),
    dueDate,
    flags: { farDate: false, nothingToPay: false, autopay: false },
  };
}
