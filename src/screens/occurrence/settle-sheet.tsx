import { BeforeAfter } from '@/components/before-after';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { useForm } from '@/components/form/use-form';
import { useFormat } from '@/components/format';
import { useSheets } from '@/components/sheet/sheet-host';
import { relativeDay } from '@/domain/calendar/day-format';
import { readAmount } from '@/domain/input';
import { editableAmount } from '@/domain/money/money-format';
import { mayBeInBalance } from '@/domain/plan/check-in';
import { type Occurrence, refOf } from '@/domain/series/occurrences';
import { settle } from '@/store/commands/occurrence';
import { useHousehold, usePlan, usePreview } from '@/store/hooks';

import { FormSheet } from './form-sheet';
import { useActions } from './use-actions';
import { settledText } from './use-settle';

/** Marks pay received, with the amount that really came. */
export function ReceiveSheet({ occurrence }: { occurrence: Occurrence }) {
  const household = useHousehold();
  const format = useFormat();
  const plan = usePlan();
  const { close } = useSheets();
  const { record } = useActions();
  const mustAsk = mayBeInBalance(household, occurrence);

  const form = useForm({
    initial: { amount: editableAmount(occurrence.dueCents, format.style), inBalance: null as boolean | null },
    parse: ({ amount, inBalance }, need) =>
      settle(refOf(occurrence), {
        amountCents: need('amount', readAmount(amount, format.style)),
        inBalance: need(
          'inBalance',
          mustAsk && inBalance === null ? { error: 'Choose one.' } : { value: !!inBalance },
        ),
      }),
    onSubmit: (command) => record(command, settledText(occurrence)).then(close),
  });
  const after = usePreview(form.parsed);

  return (
    <FormSheet
      title={`${occurrence.series.name}, ${format.day(occurrence.date)}`}
      form={form}
      submitLabel="Mark received"
      summary={<BeforeAfter label="Safe to spend" before={plan.figureCents} after={after?.figureCents} />}
    >
      <AmountField label="Amount received" {...form.field('amount')} onSubmitEditing={form.submit} />
      {mustAsk && (
        <ChoiceField
          label={`Was it in the balance you typed ${relativeDay(household.account.typed.day, format.today)}?`}
          options={[
            { value: true, label: 'Yes, it was included' },
            { value: false, label: 'No, add it now' },
          ]}
          {...form.field('inBalance')}
        />
      )}
    </FormSheet>
  );
}
