import { readTable } from './cells/table';
import { decode } from './decode';
import { findListLayout, liesAhead } from './list/list-columns';
import { type BillList, readList } from './list/read-list';
import {
  checkFileSize,
  describeProblem,
  FileRefusal,
  type Problem,
  type Question,
  type ReadOptions,
  type Work,
} from './reading';
import { findRecurring } from './recurring/find-recurring';
import { readCsvStatement } from './statement/csv-statement';
import { isOfx, readOfxStatement } from './statement/ofx-statement';
import type { Statement, Transaction } from './statement/statement';
import { countOf } from '../calendar/day-format';

export interface FileContents extends BillList {
  source: 'statement' | 'list';
  /** Oldest first. A list has none. */
  transactions: Transaction[];
  isCard: boolean;
  /** It was read as a statement, but a list with dates in the past looks the same. */
  mayBeList: boolean;
}

/** How much of the work is done when each stage ends. */
const TABLE_READ = 0.3;
const ROWS_READ = 0.7;

/** A row left out of a statement could be the rent, so the user decides. */
function askToSkip(problems: Problem[]): Question | null {
  const [first] = problems;
  if (!first) return null;
  return {
    text: `${countOf(problems.length, 'row')} cannot be read. ${describeProblem(first)}`,
    choices: [{ label: 'Go on with the rest', answers: { skipUnreadable: true } }],
  };
}

function* contentsOf(statement: Statement, { holidays, answers }: ReadOptions): Work<FileContents> {
  const { transactions, problems, balance } = statement;
  if (transactions.length === 0 && !balance) {
    const [first] = problems;
    throw new FileRefusal(
      first ? `No row can be read. ${describeProblem(first)}` : 'This file has no transactions.',
    );
  }
  return {
    ...statement,
    source: 'statement',
    mayBeList: !balance && new Set(transactions.map(({ cents }) => cents > 0)).size === 1,
    proposals: yield* findRecurring(statement, holidays, [ROWS_READ, 1]),
    question: statement.question ?? (answers.skipUnreadable ? null : askToSkip(problems)),
  };
}

/** Reads a bank export or a list of bills. It throws nothing but a `FileRefusal`. */
export function* readFile(bytes: Uint8Array, options: ReadOptions): Work<FileContents> {
  checkFileSize(bytes.length);
  const text = decode(bytes, options.format.locale);
  if (isOfx(text)) return yield* contentsOf(yield* readOfxStatement(text, ROWS_READ), options);

  const rows = yield* readTable(text, TABLE_READ);
  if (rows.length === 0) throw new FileRefusal('This file is empty.');
  const layout = findListLayout(rows);
  if (options.answers.asList || layout.isSurelyList || liesAhead(layout, options.format.today)) {
    const list = yield* readList(layout, options, [TABLE_READ, 1]);
    return { ...list, source: 'list', transactions: [], isCard: false, mayBeList: false };
  }
  return yield* contentsOf(yield* readCsvStatement(rows, options, [TABLE_READ, ROWS_READ]), options);
}
