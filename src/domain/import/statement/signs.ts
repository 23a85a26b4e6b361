import { followsUnsigned, runningSign } from './running-balance';
import type { Transaction } from './statement';
import type { Cents } from '../../money/money-format';
import { anyWord, exactly, fold } from '../cells/fold';
import { count, sample } from '../collections';
import { type Question, quoted, type ReadOptions } from '../reading';
import { BILL, CARD_REPAID, PAY, REFUND, SHOPPING, SPENDING } from '../words';

/** A transaction with the amount as the file writes it. */
export interface Entry extends Transaction {
  balance: Cents | null;
  /** What a marker or a type column says: 1 for money in, −1 for money out. */
  direction: 1 | -1 | 0;
}

const ROWS_TO_JUDGE = 300;
const CREDIT = exactly(
  'c|cr|crdt|h|haben|bij|in|income|incoming|inflow|money in|paid in|abono|ingreso|entrata|eingang',
);
const DEBIT = exactly(
  'd|dr|db|dbit|s|soll|af|out|expense|outgoing|outflow|money out|paid out|cargo|gasto|uscita|ausgang',
);
const CREDIT_TYPE = anyWord('credit(?! card)|deposit|dep|refund|return|gutschrift');
const DEBIT_TYPE = anyWord(
  'debit|debet|withdrawal|purchase|sale|pos|atm|fee|check|cheque|belastung|lastschrift',
);

/** What a cell of a type column says about the direction. */
export function directionOf(cell: string): 1 | -1 | 0 {
  const text = fold(cell);
  if (cell === '+' || CREDIT.test(text) || CREDIT_TYPE.test(text)) return 1;
  return cell === '-' || DEBIT.test(text) || DEBIT_TYPE.test(text) ? -1 : 0;
}

const wordsOf = ({ payee, details }: Entry) => fold(`${payee} ${details}`);
const isMoneyIn = (words: string) => PAY.test(words) || REFUND.test(words) || CARD_REPAID.test(words);

/** The direction that a row's own words suggest. */
function suggested(entry: Entry): number {
  const words = wordsOf(entry);
  if (entry.direction || isMoneyIn(words)) return entry.direction || 1;
  if (/\b(?:deposit|interest|transfer from)\b/.test(words)) return /\bcharge/.test(words) ? -1 : 1;
  return [SPENDING, SHOPPING, BILL].some((list) => list.test(words)) ? -1 : 0;
}

export const showsCardRepaid = (entries: readonly Entry[]) =>
  sample(
    entries.filter(({ cents }) => cents > 0),
    ROWS_TO_JUDGE,
  ).some((entry) => CARD_REPAID.test(wordsOf(entry)));

/** The sign of spending, or 0 when the file does not show it. `isConventional`: minus usually means out. */
function spendingSign(entries: readonly Entry[], isConventional: boolean, namesCard: boolean): 1 | -1 | 0 {
  const judged = sample(entries, ROWS_TO_JUDGE);
  const votes = judged.map((entry) => suggested(entry) * Math.sign(entry.cents));
  const [agree, disagree] = [count(votes, (it) => it > 0), count(votes, (it) => it < 0)];
  const [negative, positive] = [count(judged, (it) => it.cents < 0), count(judged, (it) => it.cents > 0)];
  const isRepaid = judged.some((entry) => entry.cents < 0 && CARD_REPAID.test(wordsOf(entry)));
  const running = runningSign(entries);

  if (negative >= positive && isConventional) return isRepaid && disagree > agree ? 1 : -1;
  if (disagree > 3 * agree && (disagree > 1 || isRepaid || namesCard || running < 0)) return 1;
  if (agree > 3 * disagree || (running > 0 && agree >= disagree && !namesCard)) return -1;
  if (agree === 0 && (running < 0 || (namesCard && positive > negative))) return 1;
  return negative > 2 * positive && agree >= disagree ? -1 : 0;
}

/** The direction of each unsigned amount, by the balance's move. Null unless it moves both ways. */
function directionsByBalance(sorted: readonly Entry[], openingCents: Cents | null): number[] | null {
  if (!followsUnsigned(sorted)) return null;
  const moves = sorted.map(({ cents, balance }, index) => {
    const before = index === 0 ? openingCents : (sorted[index - 1]?.balance ?? null);
    return balance === null || before === null || Math.abs(balance - before) !== cents
      ? 0
      : Math.sign(balance - before);
  });
  return moves.includes(1) && moves.includes(-1) ? moves : null;
}

/** The direction of each unsigned amount, by its marker or type. Null when no row has one. */
function directionsByMarker(entries: readonly Entry[], isMarkerOnly: boolean): number[] | null {
  const [hasCredits, hasDebits] = [1, -1].map((side) => entries.some(({ direction }) => direction === side));
  if (!hasCredits && !hasDebits) return null;
  // Card statements mark only their credits, and a few accounts only their debits.
  const unmarked = isMarkerOnly && hasCredits !== hasDebits ? (hasCredits ? -1 : 1) : 0;
  return entries.map(({ direction }) => direction || unmarked);
}

/** A file without signs that has both pay and spending can be read by its words alone. */
function directionsByWords(entries: readonly Entry[]): number[] | null {
  const seen = sample(entries, ROWS_TO_JUDGE).map(suggested);
  return seen.includes(1) && seen.includes(-1) ? entries.map(() => 0) : null;
}

function askAbout({ payee, cents, day }: Entry, { format }: ReadOptions): Question {
  return {
    text: `Was ${quoted(payee)}, ${format.money(Math.abs(cents))} on ${format.day(day)}, money out or money in?`,
    choices: [
      { label: 'Money out', answers: { spending: 1 } },
      { label: 'Money in', answers: { spending: -1 } },
    ],
  };
}

interface Clues {
  /** The amounts were put together from two columns without headings. */
  isGuessedPair: boolean;
  /** Directions come from markers such as "CR", and an unmarked row has an empty cell. */
  isMarkerOnly: boolean;
  /** The file speaks of a card or of merchants. */
  namesCard: boolean;
  openingCents: Cents | null;
}

/** Makes money in positive, in place. With a question, the signs in doubt are a guess. */
export function settleSigns(
  sorted: readonly Entry[],
  { isGuessedPair, isMarkerOnly, namesCard, openingCents }: Clues,
  options: ReadOptions,
): { isInverted: boolean; question: Question | null } {
  const { spending: answer } = options.answers;
  const isUnsigned =
    !isGuessedPair && sorted.every(({ cents, direction }) => cents >= 0 || (isMarkerOnly && direction));
  const marked = isUnsigned ? directionsByMarker(sorted, isMarkerOnly) : null;
  const moved =
    isUnsigned && (!marked || marked.includes(0)) ? directionsByBalance(sorted, openingCents) : null;
  const directions = moved ?? marked ?? (isUnsigned ? directionsByWords(sorted) : null);

  if (directions) {
    let doubtful: Entry | undefined;
    sorted.forEach((entry, index) => {
      const direction = directions[index] || suggested(entry);
      if (direction === 0 && entry.cents !== 0) doubtful = entry;
      entry.cents = (direction || -(answer ?? 1)) * Math.abs(entry.cents) || 0;
    });
    return { isInverted: false, question: doubtful && !answer ? askAbout(doubtful, options) : null };
  }

  const spending = answer ?? spendingSign(sorted, !isGuessedPair, namesCard);
  if (spending === 1) for (const entry of sorted) entry.cents = 0 - entry.cents;
  const example = spending === 0 ? sorted.findLast(({ cents }) => cents > 0) : undefined;
  return {
    isInverted: spending === 1 && !isGuessedPair,
    question: example ? askAbout(example, options) : null,
  };
}
