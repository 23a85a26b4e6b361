import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { readBill } from '@/domain/bill-reading/read-bill';
import type { BillReading, ReadingContext } from '@/domain/bill-reading/reading';
import { fromIso, localDay, toIso } from '@/domain/calendar/day';

import { loadPage } from './load-page';

const USAGE = 'Usage: npm run -s read-bill -- [--today YYYY-MM-DD] [--locale en-US] FILE...';

function readArguments(): { files: string[]; context: ReadingContext } {
  const { values, positionals: files } = parseArgs({
    options: { today: { type: 'string' }, locale: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('Name a file.');
  const today = values.today === undefined ? localDay(new Date()) : fromIso(values.today);
  if (today === null) throw new Error(`--today ${values.today} is not a date.`);
  const [locale = Intl.DateTimeFormat().resolvedOptions().locale] = Intl.getCanonicalLocales(values.locale);
  return { files, context: { today, locale } };
}

function printable({ biller, amountCents, dueDate, flags }: BillReading) {
  return {
    biller: biller.value,
    amountCents: amountCents.value,
    dueDate: dueDate.value === null ? null : toIso(dueDate.value),
    confidence: {
      biller: biller.confidence,
      amountCents: amountCents.confidence,
      dueDate: dueDate.confidence,
    },
    runnersUp: {
      biller: biller.runnersUp,
      amountCents: amountCents.runnersUp,
      dueDate: dueDate.runnersUp.map(({ value, label }) => ({ value: toIso(value), label })),
    },
    flags,
  };
}

async function main() {
  const { files, context } = readArguments();
  for (const file of files) {
    try {
      // npm runs scripts from the project's root, and says where the user was.
      const page = await loadPage(resolve(process.env.INIT_CWD ?? '.', file));
      console.log(JSON.stringify(printable(readBill(page, context))));
    } catch (error) {
      console.error(`${file}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
