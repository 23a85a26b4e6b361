import { makeFormat } from '@/domain/format';
import { readFile } from '@/domain/import/read-file';
import { finish } from '@/domain/import/reading';

import { generate } from './generate';
import { score } from './score';
import { toCsv, toOfx } from './write-statement';

// The figures in docs/importing.md.

const SIZES = [25_000, 50_000, 100_000];
const RUNS = 3;

/** The median processor time for ten years of one household, and for the same rows in half a year. */
function speed() {
  for (const days of [3650, 183]) {
    for (const size of SIZES) {
      let made = generate(1, days);
      for (let scale = 2; made.rows.length < size; scale *= 2) made = generate(1, days, scale);
      const rows = made.rows.filter(
        (_, index, all) =>
          Math.floor(((index + 1) * size) / all.length) > Math.floor((index * size) / all.length),
      );
      const options = { format: makeFormat('en-US', 'USD', made.end), holidays: null, answers: {} };
      const files = {
        csv: toCsv({ rows, region: 'GB' }),
        quotedCsv: toCsv({ rows, region: 'US' }),
        ofx: toOfx({ ...made, rows }),
      };
      const times = Object.entries(files).map(([kind, text]) => {
        const bytes = new TextEncoder().encode(text);
        const runs = Array.from({ length: RUNS }, () => {
          const before = process.cpuUsage();
          finish(readFile(bytes, options));
          const { user, system } = process.cpuUsage(before);
          return Math.round((user + system) / 1000);
        });
        return [`${kind}Ms`, runs.sort((a, b) => a - b)[RUNS >> 1]];
      });
      console.log(JSON.stringify({ days, rows: rows.length, ...Object.fromEntries(times) }));
    }
  }
}

const [what, firstSeed, count] = process.argv.slice(2);
if (what === 'speed') speed();
else if (what === 'accuracy') {
  const { faults, ...totals } = score(Number(firstSeed ?? 1), Number(count ?? 100));
  console.log([...faults, JSON.stringify(totals)].join('\n'));
} else {
  console.error('Usage: npx tsx tools/read-statement/measure.ts speed | accuracy FIRST_SEED COUNT');
  process.exitCode = 2;
}
