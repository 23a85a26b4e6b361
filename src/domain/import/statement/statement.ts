import type { Day } from '../../calendar/day';
import type { Cents } from '../../money/money-format';
import type { Problem, Question } from '../reading';

export interface Transaction {
  /** A pending row without a date takes the statement's last. */
  day: Day;
  /** Money in is positive. */
  cents: Cents;
  /** Who was paid, or who paid, as the bank writes it. */
  payee: string;
  /** The row's other words: its type, memo and category. */
  details: string;
  /** Not in the closing balance yet. */
  pending: boolean;
}

export interface ClosingBalance {
  /** Negative when it is owed. */
  cents: Cents;
  day: Day;
  /** What the bank says can be spent. It may include an overdraft, so it only ever lowers the balance. */
  availableCents?: Cents;
}

export interface Statement {
  /** Oldest first. */
  transactions: Transaction[];
  /** Null too when the file holds several accounts. */
  balance: ClosingBalance | null;
  isCard: boolean;
  currency: string | null;
  problems: Problem[];
  /** While there is one, the rest is a guess. */
  question: Question | null;
}

export const byDay = (a: { day: Day }, b: { day: Day }) => a.day - b.day;
