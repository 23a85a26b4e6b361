import { BeforeAfter } from '@/components/before-after';
import { AmountField } from '@/components/form/amount-field';
import { useForm } from '@/components/form/use-form';
import { useFormat } from '@/components/format';
import { useSheets } from '@/components/sheet/sheet-host';
import { readAmount } from '@/domain/input';
import { editableAmount } from '@/domain/money/money-format';
import { changeSettings } from '@/store/commands/setup';
import { useHousehold, usePlan, usePreview } from '@/store/hooks';

import { FormSheet } from '../shared/form-sheet';
import { useActions } from '../shared/use-actions';

export function BufferSheet() {
  const { bufferCents } = useHousehold().settings;
  const { style } = useFormat();
  const plan = usePlan();
  const { close } = useSheets();
  const { save } = useActions();
  const form = useForm({
    initial: { amount: editableAmount(bufferCents, style) },
    parse: ({ amount }, need) =>
      changeSettings({ bufferCents: need('amount', readAmount(amount, style, 'zeroOrMore')) }),
    onSubmit: (command) => save(command, 'Buffer saved.').then(close),
  });
  const after = usePreview(form.dirty ? form.parsed : null);
  return (
    <FormSheet
      title="Safety buffer"
      form={form}
      summary={<BeforeAfter label="Safe to spend" before={plan.figureCents} after={after?.figureCents} />}
    >
      <AmountField
        autoFocus
        selectTextOnFocus
        label="Amount"
        hint="This much is never counted as safe to spend."
        {...form.field('amount')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
