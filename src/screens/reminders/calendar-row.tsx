import { useFormat } from '@/components/format';
import { Row } from '@/components/row';
import { useToast } from '@/components/toast';
import { shareFile } from '@/device/share-file';
import { useHousehold } from '@/store/hooks';
import { useSession } from '@/store/session';

import { useTask } from '../shared/use-task';

export function CalendarRow() {
  const household = useHousehold();
  const { store, isSample } = useSession();
  const format = useFormat();
  const toast = useToast();
  const exporting = useTask();
  const failed = () => toast({ text: 'The calendar file could not be made. Try again.', isError: true });

  async function exportCalendar() {
    if (isSample) return toast({ text: 'Sample bills are kept out of your calendar.' });
    const { calendarFile } = await import('@/domain/reminders/calendar-file');
    const contents = calendarFile(household, store.clock(), format);
    if (contents === null) return toast({ text: 'Add a bill or a payday first.' });
    await shareFile({
      name: 'bills-and-paydays.ics',
      mimeType: 'text/calendar',
      uti: 'com.apple.ical.ics',
      contents,
    });
  }

  return (
    <Row
      trailing
      title="Export calendar file"
      detail={
        exporting.busy ? 'Working…' : 'A year of bills and paydays, with alarms. Export again after a change'
      }
      onPress={() => exporting.run(() => exportCalendar().catch(failed))}
    />
  );
}
