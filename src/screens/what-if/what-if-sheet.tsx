import { BeforeAfter } from '@/components/before-after';
import { Button } from '@/components/button';
import { AmountField } from '@/components/form/amount-field';
import { DateField } from '@/components/form/date-field';
import { TextField } from '@/components/form/text-field';
import { useForm } from '@/components/form/use-form';
import { useFormat } from '@/components/format';
import { Segmented } from '@/components/segmented';
import { Sheet } from '@/components/sheet/sheet';
import { useSheets } from '@/components/sheet/sheet-host';
import { Column, Line } from '@/components/stack';
import { toIso } from '@/domain/calendar/day';
import { readAmount, readDay, readName } from '@/domain/input';
import { lowestDay } from '@/domain/plan/flows';
import type { WhatIf } from '@/domain/records';
import { stage } from '@/store/commands/what-if';
import { usePlan, usePreview } from '@/store/hooks';

import { SaveFailure } from '../shared/save-failure';
import { useActions } from '../shared/use-actions';

const KINDS = [
  { value: 'purchase', label: 'Purchase' },
  { value: 'paycheck', label: 'Paycheck' },
] as const;
const UNNAMED = { purchase: 'Purchase', paycheck: 'Planned pay' };

export function WhatIfSheet() {
  const format = useFormat();
  const before = usePlan();
  const { close } = useSheets();
  const { save } = useActions();

  const form = useForm({
    initial: { kind: 'purchase' as WhatIf['kind'], amount: '', label: '', date: toIso(format.today) },
    parse: ({ kind, amount, label, date }, need) =>
      stage({
        kind,
        amountCents: need('amount', readAmount(amount, format.style)),
        label: need('label', readName(label, UNNAMED[kind])),
        date: need('date', readDay(date, format.today, 'notPast')),
        repeat: null,
      }),
    onSubmit: (command) => save(command).then(close),
  });
  const after = usePreview(form.parsed);
  const low = lowestDay((after ?? before).forecast);
  const lookAhead = after?.lookAhead ?? before.lookAhead;

  const footer = (
    <>
      <SaveFailure failure={form.failure} />
      <Line>
        <Button grow kind="secondary" label="Discard" onPress={close} />
        <Button grow label="Stage" onPress={form.submit} />
      </Line>
    </>
  );
  return (
    <Sheet title="What if…" dirty={form.dirty} footer={footer}>
      <Segmented label="Kind" options={KINDS} {...form.field('kind')} />
      <AmountField autoFocus label="Amount" {...form.field('amount')} onSubmitEditing={form.submit} />
      <Line wrap>
        <TextField grow label="Label" placeholder={UNNAMED[form.values.kind]} {...form.field('label')} />
        <DateField grow label="Date" {...form.field('date')} />
      </Line>
      <Column gap="s">
        <BeforeAfter label="Safe to spend" before={before.figureCents} after={after?.figureCents} />
        {lookAhead && (
          <BeforeAfter label="Free after later bills" before={before.freeCents} after={after?.freeCents} />
        )}
        <BeforeAfter
          label={`Low point, ${format.day(low.date)}`}
          before={lowestDay(before.forecast).sureCents}
          after={after ? low.sureCents : undefined}
        />
        <BeforeAfter label="Per day" before={before.perDayCents} after={after?.perDayCents} />
      </Column>
    </Sheet>
  );
}
