import { overdraftText, remedyText } from './wording';
import { live } from '../../../tests/support/household';
import { makeFormat } from '../format';

async function dipping() {
  const home = await live({
    bills: [
      { name: 'Car', amount: 46000, first: '2027-01-08' },
      { name: 'Gas', amount: 9000, first: '2027-01-09' },
      { name: 'Water', amount: 100, first: '2027-01-12' },
    ],
  });
  return [home.plan(), makeFormat('en-US', 'USD', home.today)];
}

test('what would clear a warning covers the days between the first dip and the lowest', async () => {
  const [plan, format] = await dipping();
  expect(remedyText(plan.warning, 5000, format)).toBe(
    '$10 more by Jan 8, and $101 in all by Jan 9, would clear it.',
  );
});

test('the overdraft line counts the bills still to come', async () => {
  const [plan, format] = await dipping();
  expect(overdraftText(plan, 10000, format)).toBe('$49 left before your limit on Jan 12');
  expect(overdraftText(plan, 5000, format)).toBe('$1 over your limit on Jan 12');
});
