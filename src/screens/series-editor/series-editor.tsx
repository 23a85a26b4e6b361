import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { MoreOptions } from '@/components/form/more-options';
import { TextField } from '@/components/form/text-field';
import { type Form, useForm } from '@/components/form/use-form';
import { useFormat } from '@/components/format';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Line } from '@/components/stack';
import { readDay } from '@/domain/input';
import { MAX_LEAD_DAYS, type Series } from '@/domain/records';
import { changeSchedule, keptOverdue } from '@/domain/series/edit';
import { openOccurrences } from '@/domain/series/occurrences';
import { ruleDates } from '@/domain/series/rule';
import { deleteSeries } from '@/store/commands/series';
import type { Command } from '@/store/draft';
import { useHousehold } from '@/store/hooks';

import { blankValues, editBetween, type EditorValues, readValues, valuesOf } from './editor-values';
import { useLeaveGuard } from './use-leave-guard';
import { useSaveSeries } from './use-save-series';
import { goBack } from '../shared/navigation';
import { SaveFailure } from '../shared/save-failure';
import { ScheduleFields } from '../shared/schedule-fields';
import { useActions } from '../shared/use-actions';

const LEAD_DAYS = Array.from({ length: MAX_LEAD_DAYS + 1 }, (_, days) => ({
  value: days,
  label: String(days),
}));

/** Values that came from somewhere else, such as a scan, for the user to check. */
export interface Proposal {
  values: Partial<Pick<EditorValues, 'name' | 'amount' | 'date'>>;
  source: Series['source'];
  /** Drawn above the fields. `commit` saves a command in place of the form, and closes the editor. */
  header(form: Form<EditorValues>, commit: (command: Command<unknown>, text: string) => void): ReactNode;
  /** Draws one field with whatever marks it or goes with it. */
  decorate(name: 'name' | 'amount' | 'date', field: ReactNode, form: Form<EditorValues>): ReactNode;
}

interface Props {
  proposal?: Proposal;
  kind: Series['kind'];
  /** Absent for a new bill or income. */
  original?: Series;
}

export function SeriesEditor({ kind, original, proposal }: Props) {
  const format = useFormat();
  const { holidays } = useHousehold().settings;
  const { save } = useActions();
  const context = { today: format.today, holidays };
  const [initial] = useState(() =>
    original ? valuesOf(original, context, format) : { ...blankValues(kind, format), ...proposal?.values },
  );

  const form = useForm({
    initial,
    parse: (values, need) => readValues(kind, values, need, format),
  });
  const leave = useLeaveGuard(form.dirty || Object.values(proposal?.values ?? {}).some(Boolean));
  const commit = (command: Command<unknown>, text: string) =>
    void form.attempt(() => save(command, text).then(leave));
  const { add, edit } = useSaveSeries(commit);

  function submit() {
    const read = form.check();
    if (read && original) edit(original.id, editBetween(initial, form.values, read));
    else if (read) add({ ...read, source: proposal?.source });
  }

  function nextDates() {
    const { date, pattern } = form.values;
    const first = readDay(date, format.today);
    if ('error' in first) return [];
    if (!original) return ruleDates({ first: first.value, ...pattern }, holidays, { limit: 3 });
    const changed = changeSchedule(original, { nextDate: first.value, ...pattern }, context);
    return openOccurrences(changed, holidays, { from: Math.min(first.value, format.today), limit: 3 }).map(
      (it) => it.date,
    );
  }

  const decorate = (name: 'name' | 'amount' | 'date', field: ReactNode) =>
    proposal?.decorate(name, field, form) ?? field;
  const isBill = kind === 'bill';
  const overdue = original && isBill ? keptOverdue(original, context) : [];
  const footer = (
    <>
      <SaveFailure failure={form.failure} />
      <Line>
        {original && (
          <Button
            grow
            kind="danger"
            label="Delete"
            onPress={() => commit(deleteSeries(original.id), `${original.name} deleted.`)}
          />
        )}
        <Button grow label="Save" onPress={submit} />
      </Line>
    </>
  );

  return (
    <Screen title={`${original ? 'Edit' : 'Add'} ${kind}`} onBack={goBack} footer={footer}>
      {proposal?.header(form, commit)}
      {overdue[0] && (
        <Notice
          tone="info"
          text={`${overdue.length} overdue since ${format.day(overdue[0].date)}. Changes here apply from today on.`}
        />
      )}
      {decorate(
        'name',
        <TextField
          label={isBill ? 'Biller' : 'Name'}
          placeholder={isBill ? 'Rent, phone, electric…' : 'Pay'}
          autoFocus={!original && !proposal}
          {...form.field('name')}
        />,
      )}
      {decorate('amount', <AmountField label="Amount" {...form.field('amount')} />)}
      <ScheduleFields
        decorateDate={(field) => decorate('date', field)}
        kind={kind}
        date={form.field('date')}
        pattern={form.field('pattern')}
        nextDates={nextDates()}
      />
      <MoreOptions forceOpen={form.field('note').error !== undefined}>
        {isBill && (
          <ChoiceField
            label="Days of notice for the reminder"
            options={LEAD_DAYS}
            {...form.field('reminderLeadDays')}
          />
        )}
        <TextField multiline label="Note" {...form.field('note')} />
      </MoreOptions>
    </Screen>
  );
}
