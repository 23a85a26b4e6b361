import { isMoney, type Kind, type Offer, offersOf, REGULAR } from './amount-offers';
import type { Sheet } from './layout/sheet';
import { fieldOf, LEGIBLE, rank } from './ranking';
import type { Field } from './reading';
import type { Instalment } from './schedule';
import type { Cents } from '../money/money-format';
import { addedTo, isPerPeriod } from './text/figures-in-prose';

const SHORTLIST = 20;
const SURE_SCORE = 6;
const SURE_LEAD = 1.8;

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

const valuesOf = (offers: Offer[], ...roles: (Kind | undefined)[]) =>
  offers.filter(({ role }) => roles.includes(role)).map(({ value }) => value);

/** What an old debt or a way of paying says for a figure. */
function standing({ role, value }: Offer, offers: Offer[], { notices }: Sheet): number {
  const debts = valuesOf(offers, 'overdue', 'plan').filter((debt) => debt > 0);
  const addsDebt = valuesOf(offers, 'charges').some(
    (charges) => charges > 0 && debts.includes(value - charges),
  );
  // Regular payments run a balance up and down. Only on a card is it what is asked for.
  const isRunning =
    role === 'balance' &&
    notices.has('autopay') &&
    valuesOf(offers, 'collected').length > 0 &&
    valuesOf(offers, 'minimum').length === 0;
  return isRunning && value > 0 ? -1.5 : addsDebt ? 3 : 0;
}

/** Only the bill's own sums can show that a figure takes in the arrears. */
function isAllThatIsAsked({ value, figure }: Offer, arrears: Cents, printed: Set<Cents>): boolean {
  if (addedTo(figure) > 0) return false;
  return arrears === 0 || (printed.has(value - arrears) && !printed.has(value + arrears));
}

/** On these bills, even the best label often marks a figure other than the one that is paid next. */
function isInDoubt(best: Offer, offers: Offer[], { notices }: Sheet): boolean {
  if (notices.has('demand') || notices.has('receipt')) return true;
  const recurs = ({ role, figure }: Offer) => REGULAR.includes(role) || isPerPeriod(figure);
  return (
    notices.has('autopay') && !recurs(best) && offers.some((it) => it.value !== best.value && recurs(it))
  );
}

interface AmountReading {
  field: Field<Cents>;
  nothingToPay: boolean;
  /** Part of the bill is already late, and may be wanted sooner than the rest. */
  inArrears: boolean;
}

export function readAmount(sheet: Sheet, next?: Instalment): AmountReading {
  const printed = new Set(
    sheet.cells.flatMap((cell) => cell.figures.filter(isMoney).map(({ cents }) => Math.abs(cents))),
  );
  const offers = offersOf(sheet, printed);
  const arrears = Math.max(0, ...valuesOf(offers, 'overdue'));
  const inArrears = arrears > 0 || sheet.notices.has('demand');
  const codes = slipCodes(sheet);
  const ranked = rank(offers).slice(0, SHORTLIST);
  const labelled = offers.filter(({ label }) => label);
  const largest = Math.max(...ranked.filter(({ score }) => score > 3).map(({ value }) => value), 1);
  for (const it of ranked) {
    if (it.value >= 100 && codes.includes(`00${it.value}`)) it.score += 1;
    if (it.score > 1) it.score += arithmetic(it, labelled, printed) + standing(it, labelled, sheet);
    // Size only settles what the labels leave open.
    it.score += 0.8 * Math.min(1, Math.max(0, it.value) / largest);
  }
  ranked.sort((a, b) => b.score - a.score);

  const worthOffering = ({ role, score }: Offer) =>
    role === 'late' || role === 'previous' || role === 'overdue' || score >= (ranked[0]?.score ?? 0) * 0.35;
  const chips = [...offers.filter(({ role }) => role === 'minimum'), ...ranked.filter(worthOffering)].filter(
    ({ value }) => value > 0,
  );
  const propose = (cents: Cents | null, { isSure = false, nothingToPay = false } = {}) => ({
    field: fieldOf(cents, isSure, chips),
    nothingToPay,
    inArrears,
  });

  const [best, second] = ranked;
  // A demand asks for the arrears at the least, whatever instalment it also names.
  if (sheet.notices.has('demand') && arrears > 0 && arrears > (next?.cents ?? best?.value ?? 0))
    return propose(arrears);
  if (next) return propose(next.cents);

  // With autopay, "no payment is required" means only that none need be sent.
  const excused = sheet.notices.has('nothingToPay') && !sheet.notices.has('autopay');
  if (!best || best.score <= 1) return propose(null, { nothingToPay: excused });
  if (best.value <= 0 || (excused && best.role !== 'due')) {
    // An account in credit still pays its monthly direct debit.
    const regular = ranked.find(({ role, value }) => value > 0 && REGULAR.includes(role));
    return propose(regular?.value ?? null, { nothingToPay: !regular });
  }
  const legible = best.figure.cell.confidence >= LEGIBLE || best.places > 1;
  const clear = best.score >= SURE_SCORE && best.score - (second?.score ?? 0) >= SURE_LEAD;
  const whole = best.figure.hasCents || (best.figure.hasCurrency && best.places > 1);
  const isUndisputed = isAllThatIsAsked(best, arrears, printed) && !isInDoubt(best, offers, sheet);
  return propose(best.value, { isSure: clear && legible && whole && isUndisputed });
}
