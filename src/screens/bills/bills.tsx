import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useState } from 'react';

import { Button, IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { Line } from '@/components/stack';
import { SwipeToDelete } from '@/components/swipe-to-delete';
import type { Entry } from '@/domain/records';
import { byDate, nextOpen, type Occurrence } from '@/domain/series/occurrences';
import { deleteSeries } from '@/store/commands/series';
import type { History } from '@/store/history';
import { useHistory, useHousehold } from '@/store/hooks';

import { EntryRow } from '../shared/entry-row';
import { HistoryFailure } from '../shared/history-failure';
import { NEW, openEditor } from '../shared/navigation';
import { OccurrenceRow } from '../shared/occurrence-row';
import { useActions } from '../shared/use-actions';
import { useSettle } from '../shared/use-settle';

const FILTERS = (['Unpaid', 'Paid', 'All'] as const).map((value) => ({ value, label: value }));
const PAGE = 50;

function UnpaidBill({ bill }: { bill: Occurrence }) {
  const { save, report } = useActions();
  const markPaid = useSettle();
  const { id, name } = bill.series;
  return (
    <SwipeToDelete onDelete={() => report(save(deleteSeries(id), `${name} deleted.`))}>
      <OccurrenceRow
        occurrence={bill}
        onPress={() => openEditor(bill.series)}
        onSettle={() => markPaid(bill)}
      />
    </SwipeToDelete>
  );
}

export function Bills() {
  const { series, settings } = useHousehold();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['value']>('Unpaid');
  const [limit, setLimit] = useState(PAGE);

  const showsPaid = filter !== 'Unpaid';
  const paid = useHistory(
    useCallback(
      async (history: History) => (showsPaid ? history.entries({ kind: 'paid', limit }) : []),
      [showsPaid, limit],
    ),
  );
  const unpaid = series
    .flatMap((it) => (it.kind === 'bill' && nextOpen(it, settings.holidays)) || [])
    .sort(byDate);
  const items: (Occurrence | Entry)[] = [
    ...(filter === 'Paid' ? [] : unpaid),
    ...((showsPaid && paid.data) || []),
  ];
  const add = () => openEditor({ kind: 'bill', id: NEW });

  return (
    <ListScreen
      title="Bills"
      action={
        <Line gap="xs">
          <IconButton
            label="Import from a file"
            glyph={FileUp}
            color="accent"
            onPress={() => router.push('/import')}
          />
          <Button compact kind="soft" glyph={Plus} label="Add bill" onPress={add} />
        </Line>
      }
      items={items}
      keyOf={(item) => ('seq' in item ? String(item.seq) : item.series.id)}
      renderRow={(item) => ('seq' in item ? <EntryRow entry={item} /> : <UnpaidBill bill={item} />)}
      onEndReached={() => paid.data?.length === limit && setLimit(limit * 2)}
      empty={
        filter === 'Paid' ? (
          <EmptyState glyph={ReceiptText} text="Bills that you mark paid appear here." />
        ) : (
          <EmptyState
            glyph={ReceiptText}
            text="No bills to pay. Each one you add makes your figure more exact."
          >
            <Button kind="soft" label="Add a bill" onPress={add} />
          </EmptyState>
        )
      }
    >
      <Segmented label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      <HistoryFailure error={paid.error} />
    </ListScreen>
  );
}
