import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { pageFromText } from '@/domain/bill-reading/page';
import { readBill } from '@/domain/bill-reading/read-bill';
import { fromIso, toIso } from '@/domain/calendar/day';

const FOLDER = join(__dirname, '../fixtures/bills');

/** A page from typed text, in which "# " marks large print. */
function typeset(text) {
  const page = pageFromText(text);
  const enlarge = (line) => ({ ...line, text: line.text.slice(2), y: line.y - 9, height: 32 });
  return { ...page, lines: page.lines.map((line) => (line.text.startsWith('# ') ? enlarge(line) : line)) };
}

/** The upright boxes that a recognizer would give, had the page been turned by this many degrees. */
export function tilted(page, degrees) {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const lines = page.lines.map(({ text, ...box }) => {
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const width = box.width * cos + box.height * Math.abs(sin);
    const height = box.height * cos + box.width * Math.abs(sin);
    return {
      text,
      x: 200 + x * cos - y * sin - width / 2,
      y: 200 + x * sin + y * cos - height / 2,
      width,
      height,
    };
  });
  return { width: page.width + 400, height: page.height + 400, lines };
}

export const read = (page, { today = '2027-11-20', locale = 'en-US' } = {}) =>
  readBill(typeof page === 'string' ? typeset(page) : page, { today: fromIso(today), locale });

export const proposal = ({ biller, amountCents, dueDate, flags }) => ({
  biller: biller.value,
  amountCents: amountCents.value,
  dueDate: dueDate.value === null ? null : toIso(dueDate.value),
  flags: Object.keys(flags).filter((flag) => flags[flag]),
});

/** Each file gives the day of the scan and the right reading, then "---", then a made-up bill. */
export const bills = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.txt'))
  .map((file) => {
    const [head, text] = readFileSync(join(FOLDER, file), 'utf8').split(/^---\r?\n/m);
    const fields = [...head.matchAll(/^(\w+): (.*)$/gm)].map(([, key, it]) => [
      key,
      it === 'null' ? null : it,
    ]);
    const { locale, today, biller, amountCents, dueDate, flags } = Object.fromEntries(fields);
    return {
      name: file.replace('.txt', ''),
      text,
      page: typeset(text),
      context: { locale, today },
      expected: {
        biller,
        amountCents: amountCents && Number(amountCents),
        dueDate,
        flags: flags?.split(' ') ?? [],
      },
    };
  });
