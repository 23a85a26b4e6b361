import Papa from 'papaparse';

import { type Day, toIso } from './calendar/day';
import { shortMonthName } from './calendar/day-format';
import { type Cents, plainAmount } from './money/money-format';
import type { Entry, Household, Series } from './records';
import { describeRepeat } from './series/describe';
import { editedOccurrence, keptOverdue, remainingCount } from './series/edit';
import { openAt } from './series/occurrences';

const COLUMNS = [
  'Record',
  'Name',
  'Amount',
  'Date',
  'Repeat',
  'Weekend shift',
  'Ends on',
  'Times left',
  'Months off',
  'Main income',
  'Autopay',
  'Save up',
  'Reminder days',
  'Due date',
  'Balance change',
  'Note',
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

const ENTRY_NAMES: Record<Entry['kind'], string> = {
  balance: 'Balance typed',
  paid: 'Bill paid',
  received: 'Pay received',
  spent: 'Spent',
  skipped: 'Skipped',
};

/** Anything that a spreadsheet would run as a formula. A negative amount is only a number. */
const FORMULA = /^(?!-\d+[.,]\d\d$)[=+\-@\t\r]/;

export interface Everything {
  household: Household;
  finished: readonly Series[];
  entries: readonly Entry[];
}

/** All of the user's records in one table. Regions with a decimal comma get semicolons, as Excel expects. */
export function exportCsv(
  { household, finished, entries }: Everything,
  today: Day,
  decimalMark: '.' | ',',
): string {
  const { settings, account } = household;
  const context = { today, holidays: settings.holidays };
  const amount = (cents: Cents) => plainAmount(cents, decimalMark);
  const iso = (day: Day | undefined) => (day === undefined ? null : toIso(day));
  const yes = (flag: boolean) => (flag ? 'yes' : null);

  function seriesRows(series: Series, isFinished: boolean): Row[] {
    const { kind, name: Name, rule } = series;
    const next = editedOccurrence(series, context);
    const changed = series.marks.flatMap(({ place }) => openAt(series, place, settings.holidays) ?? []);
    const singles = new Map([...keptOverdue(series, context), ...changed].map((open) => [open.place, open]));
    return [
      {
        Record: isFinished
          ? `Finished ${kind}`
          : next
            ? { bill: 'Bill', income: 'Income' }[kind]
            : `Ended ${kind}`,
        Name,
        Amount: amount(series.amountCents),
        Date: iso(next?.date ?? rule.first),
        Repeat: describeRepeat(rule.repeat),
        'Weekend shift': rule.shift === 'none' ? null : rule.shift,
        'Ends on': iso(rule.until),
        'Times left': remainingCount(series, context),
        'Months off': rule.monthsOff?.map(shortMonthName).join(' '),
        'Main income': yes(series.id === settings.mainIncomeId),
        Autopay: yes(series.autopay),
        'Save up': yes(series.saveUpSince !== null),
        'Reminder days': kind === 'bill' ? series.reminderLeadDays : null,
        Note: series.note,
      },
      ...[...singles.values()].map((open) => ({
        Record: kind === 'bill' ? 'Still owed' : 'Still expected',
        Name,
        Amount: amount(open.dueCents),
        Date: iso(open.date),
      })),
    ];
  }

  const setting = (Name: string, value: Row): Row => ({ Record: 'Setting', Name, ...value });
  const rows: Row[] = [
    { Record: 'Current balance', Amount: amount(account.balanceCents), Date: iso(today) },
    ...household.series.flatMap((series) => seriesRows(series, false)),
    ...finished.flatMap((series) => seriesRows(series, true)),
    ...household.whatIfs.map((whatIf) => ({
      Record: `What-if ${whatIf.kind}`,
      Name: whatIf.label,
      Amount: amount(whatIf.amountCents),
      Date: iso(whatIf.date),
      Repeat: describeRepeat(whatIf.repeat),
    })),
    setting('Currency', { Note: settings.currency }),
    setting('Buffer', { Amount: amount(settings.bufferCents) }),
    setting('Overdraft limit', { Amount: amount(settings.overdraftCents) }),
    setting('Bank holidays', { Note: settings.holidays ?? 'none' }),
    setting('Always hold back', { Note: yes(settings.holdBack) ?? 'no' }),
    setting('Reminders', { Note: settings.notificationsOn ? `at ${settings.reminderTime}` : 'off' }),
    ...entries.map((entry) => ({
      Record: ENTRY_NAMES[entry.kind],
      Name: entry.name,
      Amount: amount(entry.amountCents),
      Date: iso(entry.day),
      'Due date': iso(entry.occurrence?.date),
      'Balance change': amount(entry.changeCents),
    })),
  ];
  const options = {
    columns: [...COLUMNS],
    delimiter: decimalMark === ',' ? ';' : ',',
    escapeFormulae: FORMULA,
  };
  // The byte-order mark tells Excel that the file is UTF-8.
  return `\ufeff${Papa.unparse(rows, options)}\r\n`;
}
