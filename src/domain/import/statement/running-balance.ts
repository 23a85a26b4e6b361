import type { Day } from '../../calendar/day';
import type { Cents } from '../../money/money-format';
import { count } from '../collections';

interface Step {
  cents: Cents;
  balance: Cents | null;
}

const ROWS_TO_JUDGE = 300;

/** How many rows, taken in this order, move the balance by their amount times the sign. */
function stepsExplained(rows: readonly Step[], sign: number): number {
  return count(rows, ({ cents, balance }, index) => {
    const before = rows[index - 1]?.balance ?? null;
    return cents !== 0 && balance !== null && before !== null && balance - before === sign * cents;
  });
}

const judgedOf = <Row extends Step>(rows: readonly Row[]) =>
  rows.slice(0, ROWS_TO_JUDGE).filter(({ balance }) => balance !== null);

/** Whether the balance moves by most amounts, in either order of rows, when they may take these signs. */
function follows(rows: readonly Step[], signs: number[]): boolean {
  const judged = judgedOf(rows);
  const explained = (order: Step[]) => signs.reduce((total, sign) => total + stepsExplained(order, sign), 0);
  return Math.max(explained(judged), explained([...judged].reverse())) > Math.max(0, judged.length - 1) / 2;
}

export const followsUnsigned = (rows: readonly Step[]) => follows(rows, [1, -1]);

/** 1 when the balance moves with the amounts, −1 when it moves against them, and 0 when it does not follow. */
export function runningSign(rows: readonly Step[]): 1 | -1 | 0 {
  if (follows(rows, [1])) return 1;
  return follows(rows, [-1]) ? -1 : 0;
}

/** The rows with the oldest first, by their dates or, within one day, by how the balance runs. */
export function oldestFirst<Row extends Step & { day: Day }>(rows: readonly Row[]): Row[] {
  const judged = judgedOf(rows);
  const explained = (order: Row[]) => stepsExplained(order, 1) + stepsExplained(order, -1);
  const trend = rows.reduce(
    (total, { day }, index) => total + Math.sign(day - (rows[index - 1]?.day ?? day)),
    0,
  );
  const forwards = trend || explained(judged) - explained([...judged].reverse());
  return (forwards < 0 ? [...rows].reverse() : [...rows]).sort((a, b) => a.day - b.day);
}

/** The row with the closing balance. Within a day banks list rows in any order, so it is the one that none follows. */
export function closingRow<Row extends Step & { day: Day }>(sorted: readonly Row[]): Row | undefined {
  const last = sorted.findLast(({ balance }) => balance !== null);
  const sameDay = sorted.filter(({ day, balance }) => day === last?.day && balance !== null);
  const followed = new Set(
    sameDay.map(({ cents, balance }) => (cents === 0 ? null : (balance ?? 0) - cents)),
  );
  return sameDay.findLast(({ balance }) => !followed.has(balance)) ?? last;
}
