import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchPath } from './support/scratch';

const FOLDER = join(__dirname, 'cases');
const CLI = ['--import', 'tsx', 'tools/replay/cli.ts'];

const cases = readdirSync(FOLDER, { recursive: true })
  .filter((name) => name.endsWith('.json'))
  .map((name) => {
    const { steps } = JSON.parse(readFileSync(join(FOLDER, name), 'utf8'));
    return { name, expected: steps.filter((step) => step.do === 'show').map((step) => step.expect) };
  });

describe.each(['UTC', 'America/Los_Angeles', 'Australia/Sydney'])('replay in %s', (TZ) => {
  const shown = new Map();

  beforeAll(() => {
    const files = cases.map(({ name }) => join(FOLDER, name));
    const output = execFileSync(process.execPath, [...CLI, ...files], {
      env: { ...process.env, TZ },
      encoding: 'utf8',
    });
    const lines = output
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
    for (const { name, expected } of cases) shown.set(name, lines.splice(0, expected.length));
    expect(lines).toEqual([]);
  });

  test.each(cases)('$name', ({ name, expected }) => {
    expect(shown.get(name)).toMatchObject(expected);
  });
});

test('a step that cannot be done is named, and the exit code says so', () => {
  const file = scratchPath('bad.json');
  writeFileSync(
    file,
    JSON.stringify({ today: '2027-01-06', balance: 0, steps: [{ do: 'pay', name: 'Rent' }] }),
  );
  expect(spawnSync(process.execPath, [...CLI, file], { encoding: 'utf8' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `${file}: Step 1 (pay): There is no open "Rent".\n`,
  });
});
