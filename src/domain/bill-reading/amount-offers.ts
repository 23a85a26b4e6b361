import type { Cents } from '../money/money-format';
import { rowOffset } from './layout/boxes';
import { findLabels, type LabelRole, type Meaning, RANK } from './layout/labels';
import { type Pair, pairUp } from './layout/pairing';
import { beside, type Cell, type Sheet, type Span, spanOf } from './layout/sheet';
import type { Candidate } from './ranking';
import type { Figure } from './text/figures';
import { addedTo, isOneOfSeveral, isReplaced, isReplacement } from './text/figures-in-prose';

export type Kind = LabelRole<'amount'>;
type Placed = Figure & Span;

export interface Offer extends Candidate<Cents> {
  role?: Kind;
  figure: Placed;
}

const MEANINGS: Record<Kind, Meaning & { chip: string }> = {
  plan: { rank: RANK.full, weight: 11.5, chip: 'Instalment' },
  instalment: { rank: RANK.full, weight: 10.5, chip: 'Instalment' },
  due: { rank: RANK.full, weight: 10, chip: 'Amount due' },
  budget: { rank: RANK.full, weight: 9.7, chip: 'Regular payment' },
  spread: { rank: RANK.full, weight: 9, chip: 'Instalment' },
  collected: { rank: RANK.full, weight: 9, chip: 'Regular payment' },
  balance: { rank: RANK.full, weight: 8.5, chip: 'Balance' },
  credit: { rank: RANK.overriding, weight: 8.5, chip: 'Credit' },
  grandTotal: { rank: RANK.full, weight: 7.5, chip: 'Total' },
  owing: { rank: RANK.vague, weight: 7, chip: 'Due' },
  remainder: { rank: RANK.vague, weight: 6.1, chip: 'Balance' },
  total: { rank: RANK.vague, weight: 6, chip: 'Total' },
  charges: { rank: RANK.full, weight: 5, chip: 'New charges' },
  minimum: { rank: RANK.overriding, weight: 4.5, chip: 'Minimum payment' },
  inFull: { rank: RANK.full, weight: 4, chip: 'In full' },
  amount: { rank: RANK.vague, weight: 4, chip: 'Amount' },
  subtotal: { rank: RANK.full, weight: 2.5, chip: 'Before tax' },
  late: { rank: RANK.overriding, weight: 1.5, chip: 'If paid late' },
  overdue: { rank: RANK.overriding, weight: 0.5, chip: 'Overdue' },
  previous: { rank: RANK.overriding, weight: 0.5, chip: 'Earlier balance' },
  part: { rank: RANK.subject, weight: 0, chip: '' },
  other: { rank: RANK.full, weight: 0, chip: '' },
  beside: { rank: RANK.overriding, weight: 0, chip: '' },
};

export const REGULAR: (Kind | undefined)[] = ['plan', 'instalment', 'budget', 'spread', 'collected'];
const UNLABELLED = 1.5;
/** In a line this long, one word is weak evidence. */
const PROSE = 60;

export const isMoney = (figure: Figure) => figure.hasCents || figure.hasCurrency;

function weightOf({ label, value, side }: Pair<Kind, Placed>, sheet: Sheet): number {
  if (label.role === 'overdue' && sheet.notices.has('demand')) return MEANINGS.grandTotal.weight;
  if (REGULAR.includes(label.role) && isReplacement(value)) return MEANINGS.plan.weight;
  // On a card the minimum is a choice. On a policy it is the instalment.
  if (label.role === 'minimum' && sheet.notices.has('insurance')) return MEANINGS.due.weight + 0.5;
  if (label.role === 'spread' && sheet.notices.has('autopay')) return MEANINGS.plan.weight;
  if (label.role === 'collected' && isOneOfSeveral(value)) return MEANINGS.plan.weight;
  if (label.role === 'total' && label.inclusive) return MEANINGS.grandTotal.weight;
  const { weight, rank } = MEANINGS[label.role];
  // Over a column, "Total" mostly heads the items.
  const heads = side === 'below' && ['total', 'grandTotal', 'remainder', 'amount'].includes(label.role);
  const inProse = rank === RANK.vague && label.cell.text.length > PROSE;
  return heads || inProse ? weight * 0.75 : weight;
}

/** A row of totals gives net, tax and gross under one label. */
function grossOf(
  { label, value, side }: Pair<Kind, Placed>,
  figures: Placed[],
  labelled: Set<Placed>,
): Placed {
  if (label.role !== 'total' || (side !== 'right' && side !== 'after')) return value;
  const row = figures.filter((it) => it.x > value.x && rowOffset(it, value) < 0.4 && !labelled.has(it));
  const sum = row.find(
    (it) => it.hasCents && row.some((tax) => tax !== it && value.cents + tax.cents === it.cents),
  );
  return sum ?? value;
}

/** "Payment due" beside a date says nothing of the figures further down. */
const namesDate = (sheet: Sheet, cell: Cell) =>
  cell.phrases.date.length > 0 && cell.dates.length === 0 && !!beside(sheet, cell, 1)?.dates.length;

/** Every figure that could be the amount, scored by its label and its print. */
export function offersOf(sheet: Sheet, printed: Set<Cents>): Offer[] {
  const figures = sheet.cells.flatMap((cell) =>
    cell.figures
      .filter((figure) => (isMoney(figure) || cell.text.length <= 20) && !isReplaced(cell, figure))
      .map((figure) => ({ ...figure, ...spanOf(cell, figure) })),
  );
  const labels = findLabels(sheet, 'amount', (cell) => cell.figures.filter(isMoney), MEANINGS).filter(
    // Words such as "tax" and "usage" are all over a bill, and matter only next to a figure.
    ({ role, cell }) =>
      role !== 'part' || cell.figures.some(isMoney) || beside(sheet, cell, 1)?.figures.some(isMoney),
  );
  const dating = new Set(labels.filter(({ cell }) => namesDate(sheet, cell)));
  const pairs = pairUp(sheet, labels, figures, (label, figure) => {
    if (dating.has(label) && Math.abs(figure.y - label.y) > 2.5 * label.height) return 0;
    if (isMoney(figure)) return label.role === 'amount' ? 0.8 : label.role === 'part' ? 0.95 : 1;
    return MEANINGS[label.role].weight >= MEANINGS.total.weight && figure.cents > 0 ? 0.5 : 0;
  });
  const labelled = new Set(pairs.map(({ value }) => value));
  const pairOf = new Map(pairs.map((pair) => [grossOf(pair, figures, labelled), pair]));

  return figures.flatMap((figure) => {
    const pair = pairOf.get(figure);
    if (!pair && !(isMoney(figure) && figure.cents > 0)) return [];
    const role = pair?.label.role;
    const weight = pair ? weightOf(pair, sheet) * (0.3 + 0.7 * pair.fit) : UNLABELLED;
    // Nothing under "Total" or "Balance" is mostly an empty part of the bill.
    if (figure.cents <= 0 && weight < MEANINGS.total.weight) return [];
    const prominence = Math.min(1.5, Math.max(0, figure.cell.size / sheet.textSize - 1.2));
    const score = weight + (weight > 0 ? prominence : 0) - (figure.hasCents ? 0 : 0.7);
    const sum = figure.cents + addedTo(figure);
    const value = role === 'credit' ? -Math.abs(figure.cents) : printed.has(sum) ? sum : figure.cents;
    return { value, label: role ? MEANINGS[role].chip : '', score, role, figure };
  });
}
