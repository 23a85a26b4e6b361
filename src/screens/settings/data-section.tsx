import { Rows, Section } from '@/components/card';
import { useFormat } from '@/components/format';
import { Row } from '@/components/row';
import { QuestionSheet } from '@/components/sheet/question-sheet';
import { useSheets } from '@/components/sheet/sheet-host';
import { useToast } from '@/components/toast';
import { shareFile } from '@/device/share-file';
import { wipeDevice } from '@/device/wipe';
import { toIso } from '@/domain/calendar/day';
import { exportCsv } from '@/domain/export-csv';
import { useHousehold } from '@/store/hooks';
import { useSession } from '@/store/session';

export function DataSection() {
  const { store, isSample, endSample } = useSession();
  const household = useHousehold();
  const { today, style } = useFormat();
  const sheets = useSheets();
  const toast = useToast();
  const failed = (text: string) => () => toast({ text, isError: true });

  async function exportAll() {
    const stored = await store.read(async (history) => ({
      finished: await history.finished(),
      entries: await history.entries({}),
    }));
    await shareFile({
      name: `safe-spending-${isSample ? 'sample' : toIso(today)}.csv`,
      mimeType: 'text/csv',
      uti: 'public.comma-separated-values-text',
      contents: exportCsv({ household, ...stored }, today, style.decimalMark),
    });
  }

  async function eraseAll() {
    if (isSample) return endSample();
    await store.erase();
    await wipeDevice();
  }

  const confirmErase = () =>
    sheets.show(
      <QuestionSheet
        title="Erase all data?"
        text="Your balance, bills, paydays and history are removed from this device. This cannot be undone."
        answers={[
          {
            label: 'Erase everything',
            kind: 'danger',
            onPress: () => void eraseAll().catch(failed('The data could not be erased. Try again.')),
          },
          { label: 'Keep my data' },
        ]}
      />,
    );

  return (
    <Section title="Your data">
      <Rows>
        <Row
          trailing
          title="Export as CSV"
          detail="Every record, for a spreadsheet"
          onPress={() => void exportAll().catch(failed('The export could not be made. Try again.'))}
        />
        <Row title="Erase all data" titleColor="negative" onPress={confirmErase} />
      </Rows>
    </Section>
  );
}
