import type { Cents } from '../money/money-format';
import { rowOffset } from './layout/boxes';
import { findLabels, type LabelRole, type Meaning, RANK } from './layout/labels';
import { type Pair, pairUp } from './layout/pairing';
import { beside, type Cell, type Sheet, type Span, spanOf } from './layout/sheet';
import { type Candidate, fieldOf, LEGIBLE, rank } from './ranking';
import type { Field } from './reading';
import type { Instalment } from './schedule';
import type { Figure } from './text/figures';

type Kind = LabelRole<'amount'>;
type Placed = Figure & Span;

interface Offer extends Candidate<Cents> {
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
  previous: { rank: RANK.overriding, weight: 0.5, chip: 'Earlier balance' },
  part: { rank: RANK.subject, weight: 0, chip: '' },
  other: { rank: RANK.full, weight: 0, chip: '' },
  beside: { rank: RANK.overriding, weight: 0, chip: '' },
};

const REGULAR: (Kind | undefined)[] = ['plan', 'instalment', 'budget', 'spread', 'collected'];
const UNLABELLED = 1.5;
/** In a line this long, one word is weak evidence. */
const PROSE = 60;
const SHORTLIST = 20;
const SURE_SCORE = 6;
const SURE_LEAD = 1.8;

const isMoney = (figure: Figure) => figure.hasCents || figure.hasCurrency;

function weightOf({ label, side }: Pair<Kind, Placed>, sheet: Sheet): number {
  // On a card the minimum is a choice. On a policy it is the instalment.
  if (label.role === 'minimum' && sheet.notices.has('insurance')) return MEANINGS.due.weight + 0.5;
  if (label.role === 'spread' && sheet.notices.has('autopay')) return MEANINGS.plan.weight;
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

/** The machine-read line of a payment slip repeats the amount, padded with zeros. */
function slipCodes(sheet: Sheet): string {
  const codes = sheet.cells.filter((cell) => cell.text.length >= 20 && /^[\d <>+]+$/.test(cell.folded));
  return codes.map((cell) => cell.folded.replace(/ /g, '')).join(' ');
}

/** What the bill's own sums say for a figure: a subtotal plus tax, or a total less what was paid. */
function arithmetic(it: Offer, offers: Offer[], printed: Set<Cents>): number {
  const follows = (roles: Kind[], sign: number) =>
    offers.some(({ role, value, figure }) => {
      const step = sign * (it.value - value);
      return (
        role &&
        roles.includes(role) &&
        step > 0 &&
        figure.y < it.figure.y + figure.height &&
        printed.has(step)
      );
    });
  if (it.role === 'remainder' && follows(['total', 'grandTotal'], -1)) return 3;
  return follows(['subtotal'], 1) || (it.role !== 'total' && follows(['total'], 1)) ? 1.6 : 0;
}

/** The old amount in "changes from £120 to £95". */
const isReplaced = ({ folded }: Cell, { start, end }: Figure) =>
  /\b(?:from|von|van|de) \W{0,2}$/.test(folded.slice(Math.max(0, start - 8), start)) &&
  /^\W{0,3}(?:to|auf|naar|a) \W{0,2}\d/.test(folded.slice(end, end + 12));

function offersOf(sheet: Sheet): Offer[] {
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
    const value = role === 'credit' ? -Math.abs(figure.cents) : figure.cents;
    return { value, label: role ? MEANINGS[role].chip : '', score, role, figure };
  });
}

export function readAmount(sheet: Sheet, next?: Instalment): { field: Field<Cents>; nothingToPay: boolean } {
  const offers = offersOf(sheet);
  const codes = slipCodes(sheet);
  const ranked = rank(offers).slice(0, SHORTLIST);
  const printed = new Set(
    sheet.cells.flatMap((cell) => cell.figures.filter(isMoney).map(({ cents }) => Math.abs(cents))),
  );
  const labelled = offers.filter(({ label }) => label);
  const largest = Math.max(...ranked.filter(({ score }) => score > 3).map(({ value }) => value), 1);
  for (const it of ranked) {
    if (it.value >= 100 && codes.includes(`00${it.value}`)) it.score += 1;
    if (it.score > 1) it.score += arithmetic(it, labelled, printed);
    // Size only settles what the labels leave open.
    it.score += 0.8 * Math.min(1, Math.max(0, it.value) / largest);
  }
  ranked.sort((a, b) => b.score - a.score);

  const worthOffering = ({ role, score }: Offer) =>
    role === 'late' || role === 'previous' || score >= (ranked[0]?.score ?? 0) * 0.35;
  const chips = [...offers.filter(({ role }) => role === 'minimum'), ...ranked.filter(worthOffering)].filter(
    ({ value }) => value > 0,
  );
  if (next) return { field: fieldOf(next.cents, false, chips), nothingToPay: false };

  const [best, second] = ranked;
  // With autopay, "no payment is required" means only that none need be sent.
  const excused = sheet.notices.has('nothingToPay') && !sheet.notices.has('autopay');
  if (!best || best.score <= 1) {
    return { field: fieldOf<Cents>(null, false, chips), nothingToPay: excused };
  }
  if (best.value <= 0 || (excused && best.role !== 'due')) {
    // An account in credit still pays its monthly direct debit.
    const regular = ranked.find(({ role, value }) => value > 0 && REGULAR.includes(role));
    return { field: fieldOf(regular?.value ?? null, false, chips), nothingToPay: !regular };
  }
  const legible = best.figure.cell.confidence >= LEGIBLE || best.places > 1;
  const clear = best.score >= SURE_SCORE && best.score - (second?.score ?? 0) >= SURE_LEAD;
  const whole = best.figure.hasCents || (best.figure.hasCurrency && best.places > 1);
  const isSure = clear && legible && whole && !sheet.notices.has('cutOff');
  return { field: fieldOf(best.value, isSure, chips), nothingToPay: false };
}
