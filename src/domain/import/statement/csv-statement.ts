import { type CsvEntry, readCsvRows, UNDATED } from './csv-rows';
import { findLayout, type Layout } from './layout';
import { withYears } from './missing-years';
import { closingRow, oldestFirst, runningSign } from './running-balance';
import { settleSigns, showsCardRepaid } from './signs';
import { type StatedBalance, statedBalance } from './stated-balance';
import type { ClosingBalance, Statement } from './statement';
import type { Day } from '../../calendar/day';
import { readDateColumn } from '../cells/date-cell';
import { cellAt, type TableRow } from '../cells/table';
import { count, sample } from '../collections';
import type { ReadOptions, Work } from '../reading';

const CARD = /\bcard ?(?:no|num|used|member|holder)|merchant|\b(?:credit card|visa|mastercard)\b/i;
const CARD_TITLE = /\bcredit (?:card|limit)|minimum payment/i;
/** A value date can lie a little ahead. */
const DAYS_AHEAD = 7;
/** So many dates are not in order by chance. */
const DATES_TO_SHOW_ORDER = 8;

function isInOrder(days: Day[]): boolean {
  const rises = count(days, (day, index) => day > (days[index - 1] ?? Infinity));
  return days.length >= DATES_TO_SHOW_ORDER && (rises === 0 || rises === days.length - 1);
}

/** A fee column may or may not be part of the amount. The balance shows which. */
function addFeesIfApart(sorted: CsvEntry[]) {
  const isApart = sorted.some(
    ({ fee, cents, balance }, index) => fee && balance === (sorted[index - 1]?.balance ?? NaN) + cents - fee,
  );
  if (isApart) for (const entry of sorted) entry.cents -= entry.fee;
}

function signsOf(sorted: CsvEntry[], layout: Layout, stated: StatedBalance, options: ReadOptions) {
  const { amount, isGuessedPair = false, header, body } = layout;
  if (amount === undefined && !isGuessedPair) return { isInverted: false, question: null };
  const labels = header.length > 0 ? header : (body[0]?.cells.filter((cell) => cell.length < 12) ?? []);
  const clues = {
    isGuessedPair,
    isMarkerOnly: sample(body, 300).every((row) => cellAt(row, layout.direction).length <= 2),
    namesCard: labels.some((cell) => CARD.test(cell)),
    openingCents: stated.openingCents ?? null,
  };
  return settleSigns(sorted, clues, options);
}

/** The later of the last row's balance and a stated one. It marks the rows that are not in it as pending. */
function closingBalance(
  sorted: CsvEntry[],
  stated: StatedBalance,
  lastDay: Day,
  isCard: boolean,
): ClosingBalance | null {
  const { availableCents, cents = availableCents } = stated;
  const row = closingRow(sorted);
  if (row && row.balance !== null && row.day >= (stated.day ?? 0)) {
    const isOnEveryRow = runningSign(sorted) !== 0;
    for (const entry of sorted) {
      entry.pending ||=
        entry.day > row.day || (isOnEveryRow && entry.day === row.day && entry.balance === null);
    }
    return { cents: row.balance, day: row.day, availableCents };
  }
  if (cents === undefined) return null;
  return { cents: isCard ? 0 - Math.abs(cents) : cents, day: stated.day ?? lastDay, availableCents };
}

function currencyOf({ header, amount, moneyOut }: Layout, [named = '', second]: string[]): string | null {
  const headed = /\(([A-Z]{3})\)/.exec(header[amount ?? moneyOut ?? 0] ?? '')?.[1];
  return headed ?? (second === undefined && /^[A-Z]{3}$/.test(named) ? named : null);
}

export function* readCsvStatement(
  rows: TableRow[],
  options: ReadOptions,
  shares: [number, number],
): Work<Statement> {
  const { today, style } = options.format;
  const whole = withYears(rows, options);
  const layout = findLayout(whole.rows, style.decimalMark);
  const { body, preamble } = layout;
  const dates = readDateColumn(
    layout.dates.flatMap((column) => body.map((row) => cellAt(row, column))),
    { ...options, answers: { ...options.answers, dayOrder: whole.dayOrder ?? options.answers.dayOrder } },
    [(days) => days.every((day) => day <= today + DAYS_AHEAD), isInOrder],
  );
  const { entries, summaries, problems, accounts, currencies } = yield* readCsvRows(
    layout,
    dates.dayIn,
    shares,
  );
  const stated = statedBalance([...preamble, ...summaries], layout.decimalMark, dates.dayIn);

  const sorted = oldestFirst(entries.filter(({ day }) => day !== UNDATED));
  const lastDay = sorted.at(-1)?.day ?? today;
  for (const entry of entries) if (entry.day === UNDATED) sorted.push({ ...entry, day: lastDay });
  if (layout.fee !== undefined) addFeesIfApart(sorted);
  const signs = signsOf(sorted, layout, stated, options);

  // A card's balance is what is owed, and rises with spending.
  const running = runningSign(sorted);
  if (running < 0) for (const entry of sorted) entry.balance &&= -entry.balance;
  const isOneAccount = accounts.size <= 1 && currencies.size <= 1;
  const isCard =
    accounts.size <= 1 &&
    (running < 0 ||
      (signs.isInverted && running === 0) ||
      showsCardRepaid(sorted) ||
      preamble.some(({ cells }) => cells !== layout.header && CARD_TITLE.test(cells.join(' '))));

  return {
    transactions: sorted,
    balance: isOneAccount ? closingBalance(sorted, stated, lastDay, isCard) : null,
    isCard,
    currency: currencyOf(layout, [...currencies]),
    problems,
    question: whole.question ?? dates.question ?? signs.question,
  };
}
