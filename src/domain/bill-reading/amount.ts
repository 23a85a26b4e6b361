import type { Cents } from '../money/money-format';
import { rowOffset } from './layout/boxes';
import { findLabels, type LabelRole, type Meaning, RANK } from './layout/labels';
import { type Pair, pairUp } from './layout/pairing';
import { type Sheet, type Span, spanOf } from './layout/sheet';
import { type Candidate, fieldOf, LEGIBLE, rank } from './ranking';
import type { Field } from './reading';
import type { Instalment } from './schedule';
import type { Figure } from './text/figures';

type Kind = LabelRole<'amount'>;
type Placed = Figure & Span;

const MEANINGS: Record<Kind, Meaning & { chip: string }> = {
  instalment: { rank: RANK.full, weight: 10.5, chip: 'Instalment' },
  due: { rank: RANK.full, weight: 10, chip: 'Amount due' },
  collected: { rank: RANK.full, weight: 9, chip: 'Regular payment' },
  balance: { rank: RANK.full, weight: 8.5, chip: 'Balance' },
  credit: { rank: RANK.overriding, weight: 8.5, chip: 'Credit' },
  grandTotal: { rank: RANK.full, weight: 7.5, chip: 'Total' },
  owing: { rank: RANK.vague, weight: 7, chip: 'Due' },
  total: { rank: RANK.vague, weight: 6, chip: 'Total' },
  charges: { rank: RANK.full, weight: 5, chip: 'New charges' },
  minimum: { rank: RANK.overriding, weight: 4.5, chip: 'Minimum payment' },
  inFull: { rank: RANK.full, weight: 4, chip: 'In full' },
  amount: { rank: RANK.vague, weight: 3.5, chip: 'Amount' },
  subtotal: { rank: RANK.full, weight: 2.5, chip: 'Before tax' },
  late: { rank: RANK.overriding, weight: 1.5, chip: 'If paid late' },
  previous: { rank: RANK.overriding, weight: 0.5, chip: 'Earlier balance' },
  part: { rank: RANK.subject, weight: 0, chip: '' },
  other: { rank: RANK.full, weight: 0, chip: '' },
  beside: { rank: RANK.overriding, weight: 0, chip: '' },
};

const UNLABELLED = 1.5;
const SURE_SCORE = 6;
const SURE_LEAD = 1.8;

const isMoney = (figure: Figure) => figure.hasCents || figure.hasCurrency;

function weightOf({ label, side }: Pair<Kind, Placed>, sheet: Sheet): number {
  // On a card the minimum is a choice. On a policy it is the instalment.
  if (label.role === 'minimum' && sheet.notices.has('insurance')) return MEANINGS.due.weight + 0.5;
  if (label.role === 'total' && label.inclusive) return MEANINGS.grandTotal.weight;
  const { weight } = MEANINGS[label.role];
  // Over a column, "Total" mostly heads the items.
  const heads = side === 'below' && ['total', 'grandTotal', 'amount'].includes(label.role);
  return heads ? weight * 0.75 : weight;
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

/** The machine-read line of a payment slip repeats the amount, padded with zeros. */
function slipCodes(sheet: Sheet): string {
  const codes = sheet.cells.filter((cell) => cell.text.length >= 20 && /^[\d <>+]+$/.test(cell.folded));
  return codes.map((cell) => cell.folded.replace(/ /g, '')).join(' ');
}

function candidatesOf(sheet: Sheet) {
  const figures = sheet.cells.flatMap((cell) =>
    cell.figures
      .filter((figure) => isMoney(figure) || cell.text.length <= 20)
      .map((figure) => ({ ...figure, ...spanOf(cell, figure) })),
  );
  const labels = findLabels(sheet, 'amount', (cell) => cell.figures.filter(isMoney), MEANINGS);
  const pairs = pairUp(sheet, labels, figures, (label, figure) => {
    if (isMoney(figure)) return MEANINGS[label.role].rank === RANK.subject ? 0.95 : 1;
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
    const prominence = Math.min(1.5, Math.max(0, figure.height / sheet.textHeight - 1.2));
    const score = weight + (weight > 0 ? prominence : 0) - (figure.hasCents ? 0 : 0.7);
    const value = role === 'credit' ? -Math.abs(figure.cents) : figure.cents;
    return { value, label: role ? MEANINGS[role].chip : '', score, role, figure };
  });
}

export function readAmount(sheet: Sheet, next?: Instalment): { field: Field<Cents>; nothingToPay: boolean } {
  const candidates = candidatesOf(sheet);
  const codes = slipCodes(sheet);
  const ranked = rank(candidates);
  const largest = Math.max(...ranked.filter(({ score }) => score > 3).map(({ value }) => value), 1);
  for (const it of ranked) {
    if (it.value >= 100 && codes.includes(`00${it.value}`)) it.score += 1;
    // Size only settles what the labels leave open.
    it.score += 0.8 * Math.min(1, Math.max(0, it.value) / largest);
  }
  ranked.sort((a, b) => b.score - a.score);

  const chips: Candidate<Cents>[] = [
    ...candidates.filter(({ role }) => role === 'minimum'),
    ...ranked.filter(({ label, score }) => label || score >= UNLABELLED + 1),
  ].filter(({ value }) => value > 0);
  if (next) return { field: fieldOf(next.cents, false, chips), nothingToPay: false };

  const [best, second] = ranked;
  if (!best || best.score <= 1) {
    return { field: fieldOf<Cents>(null, false, chips), nothingToPay: sheet.notices.has('nothingToPay') };
  }
  if (best.value <= 0 || (sheet.notices.has('nothingToPay') && best.role !== 'due')) {
    // An account in credit still pays its monthly direct debit.
    const regular = ranked.find(
      ({ role, value }) => value > 0 && (role === 'collected' || role === 'instalment'),
    );
    return { field: fieldOf(regular?.value ?? null, false, chips), nothingToPay: !regular };
  }
  const legible = best.figure.cell.confidence >= LEGIBLE || best.places > 1;
  const clear = best.score >= SURE_SCORE && best.score - (second?.score ?? 0) >= SURE_LEAD;
  const whole = best.figure.hasCents || (best.figure.hasCurrency && best.places > 1);
  return { field: fieldOf(best.value, clear && legible && whole, chips), nothingToPay: false };
}
