import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Rows, Section } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { useSheets } from '@/components/sheet/sheet-host';
import { describeRepeat } from '@/domain/series/describe';
import { occurrenceKey, openOfKind } from '@/domain/series/occurrences';
import type { History } from '@/store/history';
import { useHistory, useHousehold, usePlan } from '@/store/hooks';

import { EntryRow } from '../shared/entry-row';
import { HistoryFailure } from '../shared/history-failure';
import { goBack, NEW, openEditor } from '../shared/navigation';
import { OccurrenceRow } from '../shared/occurrence-row';
import { ReceiveSheet } from '../shared/receive-sheet';

const SHOWN = 5;

const lastReceived = (history: History) => history.entries({ kind: 'received', limit: SHOWN });

export function Paydays() {
  const household = useHousehold();
  const sheets = useSheets();
  const received = useHistory(lastReceived);
  const incomes = household.series.filter(({ kind }) => kind === 'income');
  const upcoming = openOfKind(household, 'income', { limit: usePlan().unconfirmedPay.length + SHOWN });

  return (
    <Screen title="Paydays" onBack={goBack}>
      {incomes.length === 0 ? (
        <EmptyState glyph={CalendarClock} text="With no payday, your figure covers the next 14 days.">
          <Button kind="soft" label="Add your pay" onPress={() => openEditor({ kind: 'income', id: NEW })} />
        </EmptyState>
      ) : (
        <>
          <Section title="Schedule">
            <Rows>
              {incomes.map((income) => (
                <Row
                  key={income.id}
                  title={income.name}
                  detail={describeRepeat(income.rule.repeat)}
                  value={<Amount cents={income.amountCents} />}
                  trailing
                  onPress={() => openEditor(income)}
                />
              ))}
            </Rows>
          </Section>
          <Section title="Upcoming">
            <Rows>
              {upcoming.map((pay) => {
                const receive = () => sheets.show(<ReceiveSheet occurrence={pay} />);
                return (
                  <OccurrenceRow
                    key={occurrenceKey(pay)}
                    occurrence={pay}
                    onPress={receive}
                    onSettle={receive}
                  />
                );
              })}
            </Rows>
          </Section>
        </>
      )}
      <HistoryFailure error={received.error} />
      {received.data?.[0] && (
        <Section title="Received">
          <Rows>
            {received.data.map((entry) => (
              <EntryRow key={entry.seq} entry={entry} />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
