import { useCallback } from 'react';

import { Amount } from '@/components/amount';
import { BeforeAfter } from '@/components/before-after';
import { Rows, Section } from '@/components/card';
import { AmountField } from '@/components/form/amount-field';
import { useForm } from '@/components/form/use-form';
import { useFormat } from '@/components/format';
import { useSheets } from '@/components/sheet/sheet-host';
import { CheckRow } from '@/components/toggles';
import { relativeDay } from '@/domain/calendar/day-format';
import { readAmount } from '@/domain/input';
import { type CheckInItem, checkInItems } from '@/domain/plan/check-in';
import type { Entry } from '@/domain/records';
import { occurrenceKey, refOf } from '@/domain/series/occurrences';
import { checkIn } from '@/store/commands/balance';
import type { History } from '@/store/history';
import { useHistory, useHousehold, usePlan, usePreview } from '@/store/hooks';
import { recentPayments } from '@/store/queries';

import { FormSheet } from '../shared/form-sheet';
import { HistoryFailure } from '../shared/history-failure';
import { useActions } from '../shared/use-actions';

/** The ticks that the user has changed, by item. */
type Ticks = Record<string, boolean>;

export function CheckInSheet() {
  const household = useHousehold();
  const plan = usePlan();
  const format = useFormat();
  const { close } = useSheets();
  const { record } = useActions();
  const { today } = format;

  const items = checkInItems(household, today);
  const recent = useHistory(useCallback((history: History) => recentPayments(history, today), [today]));
  const payments = recent.data ?? [];
  const isIncluded = (ticks: Ticks, item: CheckInItem) =>
    ticks[occurrenceKey(item.occurrence)] ?? item.tickedAtFirst;
  const isPending = (ticks: Ticks, { seq }: Entry) =>
    ticks[seq] ?? household.account.typed.pendingSeqs.includes(seq);

  const form = useForm({
    initial: { amount: '', ticks: {} as Ticks },
    parse: ({ amount, ticks }, need) =>
      checkIn({
        amountCents: need('amount', readAmount(amount, format.style, 'signed')),
        included: items.filter((item) => isIncluded(ticks, item)).map((item) => refOf(item.occurrence)),
        pending: payments.filter((payment) => isPending(ticks, payment)),
      }),
    onSubmit: (command) => record(command, 'Balance updated.').then(close),
  });
  const { value: ticks, onChange: setTicks } = form.field('ticks');
  const after = usePreview(form.parsed);

  return (
    <FormSheet
      title="Update balance"
      form={form}
      summary={<BeforeAfter label="Safe to spend" before={plan.figureCents} after={after?.figureCents} />}
    >
      <AmountField
        autoFocus
        signed
        label="What does your bank say now?"
        {...form.field('amount')}
        onSubmitEditing={form.submit}
      />
      {items.length > 0 && (
        <Section title="Already in this balance?">
          <Rows>
            {items.map((item) => {
              const { series, date, dueCents } = item.occurrence;
              const key = occurrenceKey(item.occurrence);
              return (
                <CheckRow
                  key={key}
                  title={series.name}
                  detail={
                    series.autopay ? `Autopay · ${format.day(date)}` : `Due ${relativeDay(date, today)}`
                  }
                  aside={<Amount signed={series.kind === 'income'} cents={dueCents} />}
                  value={isIncluded(ticks, item)}
                  onChange={(ticked) => setTicks({ ...ticks, [key]: ticked })}
                />
              );
            })}
          </Rows>
        </Section>
      )}
      <HistoryFailure error={recent.error} />
      {payments.length > 0 && (
        <Section title="Hasn't left my bank yet">
          <Rows>
            {payments.map((payment) => (
              <CheckRow
                key={payment.seq}
                title={payment.name || 'Spending'}
                detail={`Marked ${relativeDay(payment.day, today)}`}
                aside={<Amount cents={payment.amountCents} />}
                value={isPending(ticks, payment)}
                onChange={(ticked) => setTicks({ ...ticks, [payment.seq]: ticked })}
              />
            ))}
          </Rows>
        </Section>
      )}
    </FormSheet>
  );
}
