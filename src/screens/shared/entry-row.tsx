import Undo from 'lucide-react-native/icons/undo-2';

import { Amount } from '@/components/amount';
import { IconButton } from '@/components/button';
import { DateBadge } from '@/components/date-badge';
import { useFormat } from '@/components/format';
import { Row } from '@/components/row';
import type { Entry } from '@/domain/records';

import { isSecondTap } from './tap-guard';
import { useActions } from './use-actions';

/** A payment or received pay, with its undo. */
export function EntryRow({ entry }: { entry: Entry }) {
  const format = useFormat();
  const { undo, report } = useActions();
  const verb = entry.kind === 'paid' ? 'Paid' : 'Received';
  const due = entry.occurrence && `due ${format.day(entry.occurrence.date)}`;
  return (
    <Row
      leading={<DateBadge day={entry.day} />}
      title={entry.name}
      detail={due ? `${verb} · ${due}` : verb}
      value={<Amount cents={entry.amountCents} />}
      action={
        <IconButton
          glyph={Undo}
          color="muted"
          label={`Undo: ${entry.name}, ${due ?? format.day(entry.day)}`}
          onPress={() => isSecondTap() || report(undo(entry))}
        />
      }
    />
  );
}
