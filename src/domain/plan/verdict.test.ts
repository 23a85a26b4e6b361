import { stage } from '@/store/commands/what-if';

import { verdictOn } from './verdict';
import { day, live, MONTHLY, WEEKLY } from '../../../tests/support/household';
import { makeFormat } from '../format';

const RENT = { name: 'Rent', amount: 120000, first: '2027-01-17', repeat: MONTHLY };

async function verdict(household, amountCents, { date = '2027-01-06', ...rest } = {}) {
  const home = await live(household);
  const before = home.plan();
  const whatIf = { kind: 'purchase', label: 'It', amountCents, date: day(date), repeat: null, ...rest };
  await home.run(stage(whatIf));
  const format = makeFormat('en-US', 'USD', home.today);
  return verdictOn(whatIf, home.household, { before, after: home.plan() }, format).text;
}

test('a purchase fits up to the last free cent, not up to safe to spend', async () => {
  expect(await verdict({ bills: [RENT] }, 25000)).toBe('This fits. Rent stays covered.');
  expect(await verdict({ bills: [RENT] }, 25001)).toBe(
    'This does not fit. You would be $0.01 short for Rent on Jan 17.',
  );
});

test('a repeating purchase is counted each time', async () => {
  expect(await verdict({ bills: [RENT] }, 15000, { repeat: WEEKLY })).toMatch('does not fit');
});

test('a purchase beyond the look-ahead is judged on its own day', async () => {
  expect(await verdict({ incomes: [] }, 60000, { date: '2027-06-01' })).toBe(
    'This does not fit. You would be $150 short on Jun 1.',
  );
});

test('it does not fit on savings, planned pay or late pay', async () => {
  const bills = [{ name: 'Tax', amount: 180000, first: '2027-07-05', saveUp: true }];
  expect(await verdict({ bills }, 40000)).toBe('This takes $50 of what is saved for Tax.');
  const planned = [{ do: 'stage', kind: 'paycheck', label: 'Gig', amount: 20000, date: '2027-01-08' }];
  expect(await verdict({ steps: planned }, 50000, { date: '2027-01-09' })).toBe(
    'This fits only if your planned pay comes.',
  );
  expect(await verdict({ steps: [{ do: 'goTo', date: '2027-01-17' }] }, 50000, { date: '2027-01-17' })).toBe(
    'This does not fit. You would be $50 short today, until your pay arrives.',
  );
});

test('planned pay says whether it closes a gap', async () => {
  const short = { bills: [{ name: 'Car', amount: 60000, first: '2027-01-12' }] };
  const pay = { kind: 'paycheck', date: '2027-01-10' };
  expect(await verdict(short, 15000, pay)).toBe('This would close the gap.');
  expect(await verdict(short, 10000, pay)).toBe('You would still be $50 short for Car on Jan 12.');
});
