import { Amount } from '@/components/amount';
import { BeforeAfter } from '@/components/before-after';
import { Rows, Section } from '@/components/card';
import { AmountField } from '@/components/form/amount-field';
import { TextField } from '@/components/form/text-field';
import { useForm } from '@/components/form/use-form';
import { useFormat } from '@/components/format';
import { Row } from '@/components/row';
import { useSheets } from '@/components/sheet/sheet-host';
import { relativeDay } from '@/domain/calendar/day-format';
import { readAmount, readName } from '@/domain/input';
import { EARLY_PAY_DAYS } from '@/domain/plan/check-in';
import { occurrenceKey, openOfKind } from '@/domain/series/occurrences';
import { gotPaid, spend } from '@/store/commands/balance';
import { useHousehold, usePlan, usePreview } from '@/store/hooks';

import { SettleSheet } from '../occurrence/settle-sheet';
import { FormSheet } from '../shared/form-sheet';
import { useActions } from '../shared/use-actions';

const WAYS = {
  out: { title: 'I spent', label: 'What for (optional)', verb: 'spent', command: spend },
  in: { title: 'Got paid', label: 'From (optional)', verb: 'added', command: gotPaid },
};
const MOST_OFFERED = 3;

/** Money that has just moved, and belongs to no schedule. */
export function MoneyMovedSheet({ way }: { way: keyof typeof WAYS }) {
  const household = useHousehold();
  const plan = usePlan();
  const format = useFormat();
  const { show, close } = useSheets();
  const { record } = useActions();
  const { title, label, verb, command } = WAYS[way];

  const typedToday = household.account.typed.day === format.today;

  const form = useForm({
    initial: { amount: '', name: '' },
    parse: ({ amount, name }, need) =>
      [need('amount', readAmount(amount, format.style)), need('name', readName(name, ''))] as const,
    onSubmit: ([cents, name]) => record(command(cents, name), `${format.short(cents)} ${verb}.`).then(close),
  });
  const after = usePreview(form.parsed && command(...form.parsed));
  // Scheduled pay that is entered here would be counted again when it is marked received.
  const expected =
    way === 'in'
      ? openOfKind(household, 'income', { through: format.today + EARLY_PAY_DAYS, limit: MOST_OFFERED })
      : [];

  return (
    <FormSheet
      title={title}
      form={form}
      summary={
        <>
          <BeforeAfter label="Balance" before={plan.sum.balanceCents} after={after?.sum.balanceCents} />
          <BeforeAfter label="Safe to spend" before={plan.figureCents} after={after?.figureCents} />
        </>
      }
    >
      {expected.length > 0 && (
        <Section title="Is it pay that you expected?">
          <Rows>
            {expected.map((pay) => (
              <Row
                key={occurrenceKey(pay)}
                trailing
                title={pay.series.name}
                detail={`Due ${relativeDay(pay.date, format.today)}`}
                value={<Amount cents={pay.dueCents} />}
                onPress={() => show(<SettleSheet occurrence={pay} />)}
              />
            ))}
          </Rows>
        </Section>
      )}
      <AmountField
        autoFocus={expected.length === 0}
        label={expected.length > 0 ? 'Or other money' : 'Amount'}
        hint={
          way === 'in' && typedToday ? 'Only money that was not in the balance you typed today.' : undefined
        }
        {...form.field('amount')}
        onSubmitEditing={form.submit}
      />
      <TextField label={label} {...form.field('name')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
