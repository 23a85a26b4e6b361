import type { Need } from '@/components/form/use-form';
import { toIso } from '@/domain/calendar/day';
import type { Format } from '@/domain/format';
import { readAmount, readDay, readName, readNote } from '@/domain/input';
import { editableAmount } from '@/domain/money/money-format';
import type { Series } from '@/domain/records';
import { type EditContext, editedOccurrence } from '@/domain/series/edit';
import { DEFAULT_LEAD_DAYS, type NewSeries, type SeriesEdit } from '@/store/commands/series';

import { BIWEEKLY, MONTHLY, type Pattern } from '../shared/schedule-fields';

export interface EditorValues {
  name: string;
  amount: string;
  date: string;
  pattern: Pattern;
  reminderLeadDays: number;
  note: string;
}

export function blankValues(kind: Series['kind'], { today }: Format): EditorValues {
  const pattern = kind === 'bill' ? MONTHLY : BIWEEKLY;
  return { name: '', amount: '', date: toIso(today), pattern, reminderLeadDays: DEFAULT_LEAD_DAYS, note: '' };
}

export function valuesOf(series: Series, context: EditContext, { style }: Format): EditorValues {
  const { name, reminderLeadDays, note, rule } = series;
  return {
    name,
    amount: editableAmount(series.amountCents, style),
    date: toIso(editedOccurrence(series, context)?.date ?? context.today),
    pattern: { repeat: rule.repeat, shift: rule.shift },
    reminderLeadDays,
    note,
  };
}

export function readValues(
  kind: Series['kind'],
  values: EditorValues,
  need: Need<EditorValues>,
  format: Format,
): NewSeries {
  return {
    kind,
    name: need('name', readName(values.name)),
    amountCents: need('amount', readAmount(values.amount, format.style)),
    rule: { first: need('date', readDay(values.date, format.today)), ...values.pattern },
    reminderLeadDays: values.reminderLeadDays,
    note: need('note', readNote(values.note)),
  };
}

/** Only the fields that the user touched. */
export function editBetween(initial: EditorValues, values: EditorValues, read: NewSeries): SeriesEdit {
  const ifChanged = <Value>(field: keyof EditorValues, value: Value) =>
    JSON.stringify(initial[field]) === JSON.stringify(values[field]) ? undefined : value;
  const schedule = { nextDate: ifChanged('date', read.rule.first), ...ifChanged('pattern', values.pattern) };
  return {
    name: ifChanged('name', read.name),
    amountCents: ifChanged('amount', read.amountCents),
    reminderLeadDays: ifChanged('reminderLeadDays', read.reminderLeadDays),
    note: ifChanged('note', read.note),
    schedule: ifChanged('date', schedule) ?? ifChanged('pattern', schedule),
  };
}
