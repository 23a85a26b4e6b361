import { reviewItems } from './review';
import { live } from '../../../tests/support/household';
import { read, statement } from '../../../tests/support/read-file';

// The household's pay is 1,000.00 every two weeks.

test.each([
  ['one short paycheck is shown and not ticked', 1000, '12-18 2027-01-01=620', 62000, false],
  ['a short one before the last is not either', 1000, '12-18=620 2027-01-01', 62000, false],
  ['two in a row are the new pay', 1000, '12-18=620 2027-01-01=620', 62000, true],
  ['a small cut is the new pay at once', 1000, '12-18 2027-01-01=970', 97000, true],
  ['a plan above the usual pay comes down to that', 900, '12-18 2027-01-01=620', 90000, true],
])('%s', async (_, usual, latest, amountCents, ticked) => {
  const { household, today } = await live();
  const file = read(statement(['ACME PAYROLL', usual, `09-25 10-09 10-23 11-06 11-20 12-04 ${latest}`]));
  expect(reviewItems(file, household, [], today)).toMatchObject([
    { existing: { name: 'Pay' }, proposal: { amountCents }, ticked },
  ]);
});
