import { DATE_ROLES, type Role, roleOf } from './headings';
import { isAmountCell, isBlankAmount } from '../cells/amount-cell';
import { readDateCell, readDateOrSerial } from '../cells/date-cell';
import { cellAt, type TableRow } from '../cells/table';
import { commonest, count, sample } from '../collections';

export const WIDEST = 100;
const ROWS_TO_JUDGE = 120;

export const hasWords = (cell: string) => /[a-z\u00c0-\u1fff\u3040-\ud7af]{2}/i.test(cell);

export type Columns = ReturnType<typeof surveyColumns>;

/** What each column is headed and what it holds, judged on a sample of the rows with a date. */
export function surveyColumns(header: string[], body: TableRow[]) {
  const roles = header.map(roleOf);
  const holdsDate = (row: TableRow, column: number) =>
    (DATE_ROLES.includes(roles[column] ?? 'other') ? readDateOrSerial : readDateCell)(cellAt(row, column));
  const isDated = (row: TableRow) => row.cells.slice(0, WIDEST).some((_, column) => holdsDate(row, column));
  const judged = sample(body, ROWS_TO_JUDGE).filter(isDated);

  const usualWidth = commonest(judged.map(({ cells }) => cells.length)) ?? 0;
  const all = Array.from(
    { length: Math.min(WIDEST, Math.max(header.length, usualWidth)) },
    (_, column) => column,
  );
  const values = all.map((column) =>
    judged.map((row) => cellAt(row, column)).filter((cell) => !isBlankAmount(cell)),
  );
  const valuesOf = (column: number) => values[column] ?? [];
  const mostly = (column: number, test: (cell: string) => unknown) =>
    count(valuesOf(column), test) >= Math.max(1, valuesOf(column).length / 2);
  const dated = all.filter(
    (column) => count(judged, (row) => holdsDate(row, column)) >= Math.max(1, judged.length / 2),
  );
  const numeric = all.filter((column) => !dated.includes(column) && mostly(column, isAmountCell));

  return {
    header,
    roles,
    all,
    dated,
    numeric,
    worded: all.filter((it) => !dated.includes(it) && !numeric.includes(it) && mostly(it, hasWords)),
    /** Rows that follow each other, for checking a running balance. */
    run: body.slice(0, ROWS_TO_JUDGE).filter(isDated),
    valuesOf,
    isFull: (column: number) => valuesOf(column).length === judged.length,
    variety: (column: number) => new Set(valuesOf(column)).size,
    /** In the order of the roles given. */
    headed: (...wanted: Role[]) => wanted.flatMap((role) => all.filter((column) => roles[column] === role)),
  };
}
