import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useFormat } from '@/components/format';
import { useSheets } from '@/components/sheet/sheet-host';
import { Line } from '@/components/stack';
import { Heading, PhraseText } from '@/components/text';
import { relativeDay } from '@/domain/calendar/day-format';
import { phrase } from '@/domain/phrase';
import { mayBeInBalance } from '@/domain/plan/check-in';
import { refOf } from '@/domain/series/occurrences';
import { settle } from '@/store/commands/occurrence';
import { useHousehold, usePlan, usePreview } from '@/store/hooks';

import { CheckInSheet } from '../check-in/check-in-sheet';
import { OccurrenceSheet } from '../occurrence/occurrence-sheet';
import { useSettle } from '../shared/use-settle';

export function PayArrival() {
  const plan = usePlan();
  const [pay, ...more] = plan.unconfirmedPay;
  const household = useHousehold();
  const format = useFormat();
  const sheets = useSheets();
  const markReceived = useSettle();
  const once = usePreview(pay ? settle(refOf(pay)) : null);
  const included = usePreview(
    pay && mayBeInBalance(household, pay) ? settle(refOf(pay), { inBalance: true }) : null,
  );
  if (!pay || !once) return null;

  const due = `${pay.series.name} (${format.short(pay.dueCents)}) ${pay.date < format.today ? 'was' : 'is'} due ${relativeDay(pay.date, format.today)}`;
  const others = more.length > 0 ? `, and ${more.length} more since` : '';
  // On payday the window grows with the pay, which can make the pay seem to lower the figure.
  const longer =
    once.afterWindow > plan.afterWindow
      ? ` That allows for the bills through ${format.day(once.afterWindow - 1)}.`
      : '';
  return (
    <Card>
      <Heading>Did your paycheck arrive?</Heading>
      <PhraseText
        color="muted"
        phrase={phrase`${[due + others]}. Once it is in, safe to spend is ${format.money(once.figureCents)}.${[longer]}`}
      />
      {included && (
        <PhraseText
          color="muted"
          phrase={phrase`If your balance has it already, that is ${format.money(included.figureCents)}.`}
        />
      )}
      <Line gap="s" wrap>
        <Button grow compact label="Yes, it arrived" onPress={() => markReceived(pay)} />
        <Button
          grow
          compact
          kind="secondary"
          label="Other answers"
          onPress={() => sheets.show(<OccurrenceSheet occurrence={pay} />)}
        />
      </Line>
      {more.length > 0 && (
        <Button
          compact
          kind="soft"
          label="Catch up in one check-in"
          onPress={() => sheets.show(<CheckInSheet />)}
        />
      )}
    </Card>
  );
}
