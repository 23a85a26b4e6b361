import { proposal, read } from '../../../tests/support/bills';

const on6January = (text, locale = 'en-GB') => read(text, { today: '2027-01-06', locale });

test.each([
  ['Amount payable £284.00\nYour instalments:\n01/02/2027    £142.00\n01/03/2027    £142.00', 14200],
  ['Total to pay £246.00\nYou pay by Direct Debit\n6 monthly payments of £41.00', 4100],
  ['Total to pay £246.00\nOr spread the cost with 6 monthly payments of £43.00', 24600],
  ['Actual account balance $342.18\nCurrent charges $171.40\nBudget amount $110.00', 11000],
  ['Budget amount $110.00\nPast due $110.00\nTotal amount due $220.00', 22000],
  ['Total patient balance $1,250.00\nPayment plan amount due $50.00', 5000],
  ['Your monthly payment is changing from £95.00 to £120.00', 12000],
])('what is paid next, and not the whole debt: %j', (text, cents) => {
  expect(on6January(text).amountCents.value).toBe(cents);
});

test.each([
  ['Payment date 02/01/2027\nIf payment is received after 02/16/2027, pay $1,685.26', '2027-02-01'],
  ['Your plan renews on January 13, 2027.\nCancel by January 12, 2027 to avoid being charged.', '2027-01-13'],
])('the day of payment, and not another deadline: %j', (text, day) => {
  expect(proposal(on6January(text, 'en-US')).dueDate).toBe(day);
});

test('the day of a refund is not a sure due date', () => {
  const { flags, dueDate } = on6January(
    'Ihr Guthaben 60,00 €\nWir überweisen es bis zum 18.01.2027.',
    'de-DE',
  );
  expect([flags.nothingToPay, dueDate.confidence]).toEqual([true, 'low']);
});

test('nothing is sure on a disconnection notice, and the arrears are a tap away', () => {
  const { amountCents, dueDate } = on6January(
    'DISCONNECTION NOTICE\nTotal account balance $305.00\nPay the past due amount of $180.00 by 01/14/2027.\nCurrent charges are due 01/28/2027.',
    'en-US',
  );
  expect([amountCents.confidence, dueDate.confidence]).toEqual(['low', 'low']);
  expect(amountCents.runnersUp.map(({ value }) => value)).toContain(18000);
});

test.each(['Duinwater N.V.', 'Fernleigh Card Services'])('%s, alone at the top, is the biller', (name) => {
  expect(on6January(`${name}\nStatement date 1 January 2027\nTotal £10.00`).biller.value).toBe(name);
});
