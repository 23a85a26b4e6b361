import { payeeNamer } from './payee-name';
import { printed, read, statement } from '../../../../tests/support/read-file';
import { score } from '../../../../tools/read-statement/score';

const LAST_ROW = ['Nook', -1, '12-28'];
const monthly = (date, months = '07 08 09 10 11 12') => months.replace(/\d\d/g, `$&-${date}`);
const found = (...payees) =>
  printed(statement(...payees, LAST_ROW), { spending: -1 }).proposals.map(
    (it) => `${it.name} ${it.amountCents} ${it.repeatText} ${it.shift} ${it.nextDate}`,
  );

test.each([
  ['POS DEBIT 0412 CITY WATER*8841 REF 99', 'City Water'],
  ['PURCHASE AUTHORIZED ON 01/02 STREAMLY.COM 866-555-0100 CA S3850 CARD 1', 'Streamly'],
  ['OAK HOMES LLC DES:PAYMENT ID:88 INDN:SAM LEE', 'Oak Homes'],
  ['ORIG CO NAME:ACME INC ORIG ID:123', 'Acme'],
  ['DIRECT DEBIT PAYMENT TO O2 REF 123, MANDATE NO 0004', 'O2'],
  ['PAYPAL *TUNEBOX 35314369001', 'Tunebox'],
  ["'4417 16NOV26 C , NOOK , LEEDS GB", 'Nook'],
  ['HARBOR AUTO LOAN 000123', 'Harbor Auto Loan'],
  ['PRLV SEPA Électricité du Nord 0501', 'Électricité du Nord'],
  ['[DS]TV LICENCE MBP', 'TV Licence MBP'],
  ['Streamly.com Los Gatos CA', 'Streamly'],
  ['POS DEBIT XXXXX1234 IRONWORKS GYM', 'Ironworks Gym'],
  ['SALARY JAN 2026 ACME PTY LTD WAGES', 'Acme'],
  ['DIRECT LINE INS 4455', 'Direct Line Ins'],
])('%s is called %s', (text, name) => expect(payeeNamer()(text)).toBe(name));

test('a debit that waits for Monday keeps its own date', () => {
  expect(found(['OAK HOMES %', -900, '07-01 08-03 09-01 10-01 11-02 12-01'])).toEqual([
    'Oak Homes 90000 Monthly later 2027-01-01',
  ]);
});

test.each([
  ['07-31 08-31 09-30 10-30 11-30', 'Monthly on the last day earlier 2026-12-31'],
  ['09-01 09-15 10-01 10-15 10-30 11-13 12-01 12-15', 'Twice a month, 1st and 15th earlier 2027-01-01'],
  ['10-09 10-23 11-06 11-20 12-04 12-18', 'Every 2 weeks none 2027-01-01'],
  ['07-17 08-14 09-11 10-09 11-06 12-04', 'Every 4 weeks none 2027-01-01'],
  ['07-15 08-19 09-16 10-21 11-18 12-16', 'Every third Wednesday none 2027-01-20'],
])('pay on %s', (dates, schedule) => {
  expect(found(['ACME PAYROLL', 1000, dates])).toEqual([`Acme Payroll 100000 ${schedule}`]);
});

test('a varying bill counts at its highest, and varying pay at its lowest, without the bonus', () => {
  expect(
    found(
      ['Blueflame', 0, '08-10=-80 09-10=-61 10-10=-120 11-10=-95 12-10=-99'],
      ['Acme payroll', 0, '10-09=700 10-23=650 11-06=810 11-20=705 12-04=720 12-11=50 12-18=990'],
    ),
  ).toEqual(['Acme Payroll 65000 Every 2 weeks none 2027-01-01', 'Blueflame 12000 Monthly none 2027-01-10']);
});

test('a missed month and a new price', () => {
  expect(found(['Tunebox', -9.99, '07-08 08-08 10-08 11-08 12-08=-11.99'])).toEqual([
    'Tunebox 1199 Monthly none 2027-01-08',
  ]);
});

test.each([
  ['on other days', '20', 9.99],
  ['on one day', '05', 9.99],
])('two subscriptions from one company %s, among its other sales', (_, date, price) => {
  const sales = ['Appmart', 0, '07-19=-4.49 09-02=-31 11-23=-0.99'];
  expect(found(['Appmart', -2.99, monthly('05')], ['Appmart', -price, monthly(date)], sales)).toEqual([
    `Appmart 999 Monthly none 2027-01-${date}`,
    'Appmart 2 299 Monthly none 2027-01-05',
  ]);
});

test('two subscriptions at one price', () => {
  expect(found(['Appmart', -2.99, `${monthly('05')} ${monthly('20')}`])).toEqual([
    'Appmart 299 Monthly none 2027-01-05',
    'Appmart 2 299 Monthly none 2027-01-20',
  ]);
});

test('a cancelled bill is set aside, and one that is a few days late stays due', () => {
  const file = statement(
    ['Gym', -30, monthly('08', '07 08 09 10')],
    ['Loan', -50, monthly('23', '08 09 10 11')],
    LAST_ROW,
  );
  expect(printed(file)).toMatchObject({
    stopped: ['Gym'],
    proposals: [{ name: 'Loan', nextDate: '2026-12-23' }],
  });
});

test('a payment that bounced is still owed', () => {
  const file = statement(['Loan', -50, monthly('22')], ['RETURNED DD Loan', 50, '12-23'], LAST_ROW);
  expect(printed(file).proposals).toMatchObject([{ nextDate: '2026-12-22' }]);
});

test('quarterly and yearly bills', () => {
  expect(found(['City Water', 0, '07-14=-88 10-14=-97'], ['Pawsure', -240, '2025-03-09 03-09'])).toEqual([
    'Pawsure 24000 Yearly none 2027-03-09',
    'City Water 9700 Every 3 months none 2027-01-14',
  ]);
});

test('habits are not bills, and transfers, refunds and interest are not pay', () => {
  expect(
    found(
      ['Harvest Hall', 0, '11-07=-81 11-14=-95 11-21=-77 11-28=-102 12-05=-88 12-12=-91 12-19=-99'],
      ['Corner Coffee', -3.5, '11-09 11-16 11-23 11-30 12-07 12-14 12-21'],
      ['ATM WITHDRAWAL %', -100, monthly('03')],
      ['TRANSFER FROM SAVINGS %', 200, monthly('04')],
      ['REFUND STREAMLY', 5, monthly('09')],
      ['INTEREST PAID', 0.4, monthly('10')],
    ),
  ).toEqual([]);
});

test("a card's repayments are not pay", () => {
  expect(
    read(statement(['PAYMENT - THANK YOU', 300, monthly('02')], ['Tunebox', -9, monthly('08')])).proposals,
  ).toMatchObject([{ kind: 'bill' }]);
});

test('on generated statements, 95% of items are found and 90% of proposals are right', () => {
  const { recall, precision, questions } = score(1, 25);
  expect(recall).toBeGreaterThanOrEqual(0.95);
  expect(precision).toBeGreaterThanOrEqual(0.9);
  expect(questions).toBe(0);
});
