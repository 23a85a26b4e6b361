import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bills } from '../../tests/support/bills';
import { scratchPath } from '../../tests/support/scratch';

const { text, page, context, expected } = bills.find(({ name }) => name === 'us-car-insurance');
const { flags, ...fields } = expected;

function run(...args) {
  const command = ['--import', 'tsx', join(__dirname, 'cli.ts'), '--locale', context.locale, ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

function saved(name, content) {
  const path = scratchPath(name);
  writeFileSync(path, content);
  return path;
}

test('reads a reading, pasted text, and a tilted picture in shadow, a line each', () => {
  const picture = join(__dirname, '../../tests/fixtures/bills/us-car-insurance.jpg');
  const files = [saved('bill.json', JSON.stringify(page)), saved('bill.txt', text), picture];
  const { stdout, status } = run('--today', context.today, ...files);
  const printed = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(printed).toMatchObject(files.map(() => ({ ...fields, confidence: { dueDate: 'high' } })));
  expect(status).toBe(0);
});

test('names each file that it cannot read, and why', () => {
  const { stdout, stderr, status } = run(saved('bill.jpg', text), saved('bill.json', '{"lines":[]}'));
  expect(stderr).toContain('bill.jpg: Could not be read as a picture');
  expect(stderr).toContain('bill.json: Not a reading: width is missing');
  expect([stdout, status]).toEqual(['', 1]);
});

test('refuses a day that does not exist', () => {
  const { stderr, status } = run('--today', '2027-02-30', 'bill.json');
  expect(stderr).toContain('--today 2027-02-30 is not a date.');
  expect(status).toBe(2);
});
