import Papa from 'papaparse';

import { settle } from '@/store/commands/occurrence';
import { editSeries } from '@/store/commands/series';

import { exportCsv } from './export-csv';
import { live, MONTHLY } from '../../tests/support/household';

async function exported(decimalMark) {
  const home = await live({
    bills: [
      { name: '=1+1', amount: 1999, first: '2027-01-02', repeat: MONTHLY },
      { name: 'Vet', amount: 900, first: '2027-01-09' },
    ],
    steps: [{ do: 'stage', kind: 'purchase', label: '-2+3', amount: 5 }],
  });
  await home.run(settle(home.ref('Vet')));
  await home.run(editSeries(home.series('=1+1').id, { note: '@cmd\n"two", lines' }));
  const stored = await home.store.read(async (it) => ({
    finished: await it.finished(),
    entries: await it.entries({}),
  }));
  const text = exportCsv({ household: home.household, ...stored }, home.today, decimalMark);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the export holds every record, and no text that a spreadsheet would run', async () => {
  expect((await exported('.')).filter((row) => row.Record !== 'Setting')).toMatchObject([
    { Record: 'Current balance', Amount: '491.00' },
    { Record: 'Income', Name: 'Pay', Repeat: 'Every 2 weeks', 'Main income': 'yes' },
    { Record: 'Bill', Name: "'=1+1", Amount: '19.99', Date: '2027-02-02', Note: `'@cmd\n"two", lines` },
    { Record: 'Still owed', Name: "'=1+1", Date: '2027-01-02' },
    { Record: 'Finished bill', Name: 'Vet' },
    { Record: 'What-if purchase', Name: "'-2+3" },
    { Record: 'Bill paid', Name: 'Vet', 'Balance change': '-9.00' },
    { Record: 'Balance typed', Amount: '500.00' },
  ]);
});

test('a decimal-comma region gets decimal commas', async () => {
  expect(await exported(',')).toContainEqual(
    expect.objectContaining({ Name: 'Vet', 'Balance change': '-9,00' }),
  );
});
