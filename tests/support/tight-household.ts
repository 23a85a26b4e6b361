import { MONTHLY } from './household';

const monthly = (name, amount, first) => ({ name, amount, first, repeat: MONTHLY });
const pay = (first) => ({ name: 'Pay', amount: 135000, first, repeat: { every: 2, unit: 'week' } });

/** One wage, six monthly bills and a yearly one, on 6 January 2027. */
export const JANUARY = {
  balance: 118420,
  buffer: 10000,
  incomes: [pay('2027-01-15')],
  bills: [
    monthly('Rent', 140000, '2027-02-01'),
    monthly('Phone', 6200, '2027-01-08'),
    monthly('Electric', 14835, '2027-01-11'),
    monthly('Car loan', 31500, '2027-01-13'),
    monthly('Internet', 6000, '2027-01-20'),
    monthly('Card', 18500, '2027-01-25'),
    { name: 'Insurance', amount: 96000, first: '2027-03-10', repeat: { every: 1, unit: 'year' } },
  ],
};

/** The same household on a later day before its payday of 29 January, with no bill overdue. */
export const later = (today, balance, ...steps) => ({
  ...JANUARY,
  today,
  balance,
  incomes: [pay('2027-01-29')],
  bills: JANUARY.bills.map((it) =>
    it.first < today ? { ...it, first: it.first.replace('-01-', '-02-') } : it,
  ),
  steps,
});

/** Payday, with the pay not yet received. */
export const payday = (...steps) => ({
  ...later('2027-01-26', 63665),
  today: '2027-01-22',
  steps: [{ do: 'goTo', date: '2027-01-29' }, ...steps],
});
