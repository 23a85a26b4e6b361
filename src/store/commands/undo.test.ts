import { checkIn, spend } from './balance';
import { settle } from './occurrence';
import { revert } from './revert';
import { editSeries } from './series';
import { undoEntry } from './undo';
import { live } from '../../../tests/support/household';

const bills = [{ name: 'Phone', amount: 4000, first: '2027-01-06' }];

test('undo says when a typed balance stays', async () => {
  const home = await live({ bills });
  const payment = await home.run(settle(home.ref('Phone')));
  await home.run(checkIn({ amountCents: 43000 }));
  expect(await home.run(undoEntry(payment.seq))).toEqual({ balanceKept: true });
  await expect(home.run(undoEntry(payment.seq))).rejects.toThrow('undone already');
});

test('a payment that had not left the bank comes off the typed figure, and back on undo', async () => {
  const home = await live({ bills });
  const payment = await home.run(settle(home.ref('Phone')));
  await home.run(checkIn({ amountCents: 48000, pending: [payment] }));
  expect(home.household.account.balanceCents).toBe(44000);
  await home.run(undoEntry(payment.seq));
  expect(home.household.account.balanceCents).toBe(48000);
});

test('undoing a check-in reopens what it settled and keeps later spending', async () => {
  const home = await live({ bills });
  const typed = await home.run(checkIn({ amountCents: 9, included: [home.ref('Phone')] }));
  await home.run(spend(100));
  await home.run(undoEntry(typed.seq));
  expect(home.household.account.balanceCents).toBe(49900);
  expect(home.owed('Phone')).toEqual(['2027-01-06 4000']);
});

test('an edit is not undone over a later one', async () => {
  const home = await live({ bills });
  const { id } = home.series('Phone');
  const { draft } = await home.store.run(editSeries(id, { amountCents: 1 }));
  await home.run(editSeries(id, { note: 'Later' }));
  await expect(home.run(revert(draft))).rejects.toThrow('changed since');
});
