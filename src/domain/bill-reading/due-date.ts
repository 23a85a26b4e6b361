import { type DayOrder, otherOrder } from './day-order';
import type { Day } from '../calendar/day';
import { findLabels, type LabelRole, type Meaning, RANK } from './layout/labels';
import { pairUp } from './layout/pairing';
import { type Sheet, type Span, spanOf } from './layout/sheet';
import { type Candidate, fieldOf, LEGIBLE, rank } from './ranking';
import type { Field } from './reading';
import { datesFromTerms } from './terms';
import type { Order, PrintedDate } from './text/dates';

type Kind = LabelRole<'date'>;
type Dated = PrintedDate & Span & { role?: Kind; fit: number };

const MEANINGS: Record<Kind, Meaning & { chip: string }> = {
  due: { rank: RANK.full, weight: 10, chip: 'Due date' },
  collected: { rank: RANK.full, weight: 8.5, chip: 'Autopay' },
  owing: { rank: RANK.subject, weight: 8, chip: 'Due date' },
  late: { rank: RANK.full, weight: 7, chip: 'Late after' },
  payment: { rank: RANK.full, weight: 6, chip: 'Payment date' },
  issued: { rank: RANK.full, weight: 0, chip: '' },
  date: { rank: RANK.vague, weight: 0, chip: '' },
  part: { rank: RANK.subject, weight: 0, chip: '' },
  other: { rank: RANK.overriding, weight: 0, chip: '' },
};

const ORDER_CHIPS: Record<Order, string> = { dayFirst: 'Day first', monthFirst: 'Month first' };
const LOWEST_SCORE = 2.5;
const SURE_SCORE = 6.5;
const SURE_LEAD = 2;
/** Bills mostly fall due within this many days of being sent. */
const USUAL_WAIT = 62;

const dayIn = (date: PrintedDate, order: Order) => date[order] ?? date[otherOrder(order)] ?? 0;
const soonAfter = (day: Day, from: Day) => day >= from && day - from <= USUAL_WAIT;

/** Either end of "1 Mar – 31 Mar". */
function boundsPeriod({ cell, start }: Span): boolean {
  return cell.dates.some((date, at) => {
    const next = cell.dates[at + 1];
    if (!next || (date.start !== start && next.start !== start)) return false;
    return /^ ?(?:[-–—]|to|thru|through|al?|au|bis|tot|t\/m) ?$/.test(
      cell.folded.slice(date.end, next.start),
    );
  });
}

/** As in "we must receive $180 by 5 p.m. on 14 May", where no label stands next to the date. */
const DEADLINE =
  /\b(?:pay|receive|clear|settle)\b(?:[^.;]|\.\d){0,70} (?:by|before) (?:[\d:.]+ ?[ap]\.?m\.? )?(?:on )?(?:[a-z]+day,? )?$/;

const isDeadline = ({ cell, start }: Span) =>
  DEADLINE.test(cell.folded.slice(Math.max(0, start - 110), start));

function labelledDates(sheet: Sheet): Dated[] {
  const dates: Dated[] = sheet.cells
    .flatMap((cell) => cell.dates.map((date) => ({ ...date, ...spanOf(cell, date), fit: 0 })))
    .filter((date) => !boundsPeriod(date));
  if (dates.length === 0) return dates;
  const labels = findLabels(sheet, 'date', (cell) => cell.dates, MEANINGS);
  const pairs = pairUp(sheet, labels, dates, ({ role }) => (MEANINGS[role].rank < RANK.full ? 0.9 : 1));
  for (const { label, value, fit } of pairs) Object.assign(value, { role: label.role, fit });
  for (const date of dates) {
    // The last day for a discount is no deadline. On a demand, the last day before disconnection is.
    const isOpen =
      date.role === 'other' ? sheet.notices.has('demand') : !date.role || MEANINGS[date.role].weight === 0;
    if (isOpen && isDeadline(date)) Object.assign(date, { role: 'owing', fit: 0.9 });
  }
  return dates;
}

/** The bill's own date: labelled as such, or else the first that nothing else claims. */
function issueDate(dates: Dated[], today: Day): Dated | undefined {
  const past = dates.filter(
    (date) => Math.min(dayIn(date, 'dayFirst'), dayIn(date, 'monthFirst')) <= today + 7,
  );
  const best = (role: Kind) => past.filter((date) => date.role === role && date.fit > 0.5)[0];
  return best('issued') ?? best('date') ?? past.find((date) => !date.role && date.hasYear);
}

function printedCandidates(dates: Dated[], order: Order, issued: Day | undefined, today: Day) {
  const payDays = dates.filter(({ role }) => role === 'payment').map((date) => dayIn(date, order));
  return dates.flatMap((date) => {
    const value = dayIn(date, order);
    const { weight, chip } = date.role ? MEANINGS[date.role] : { weight: 0, chip: '' };
    if (weight === 0) {
      // Few dates on a bill lie ahead, so one with a lost label may still be the due date.
      const unclaimed = !date.role || date.role === 'date';
      const ahead = soonAfter(value, today + 1) && value !== issued && (date.hasYear || !date.numeric);
      return unclaimed && ahead ? { value, label: '', score: 3, date } : [];
    }
    let score = weight * (0.3 + 0.7 * date.fit);
    if (issued !== undefined && value < issued) score -= date.role === 'due' ? 4 : 6;
    else if (date.role !== 'due' && value < today - 14) score -= 2;
    // Days of grace follow the day of payment.
    if (date.role === 'late' && payDays.some((day) => day > (issued ?? today) && day < value)) score -= 2.5;
    if (Math.abs(value - today) > 366) score -= 1;
    return { value, label: chip, score, date };
  });
}

export function readDueDate(sheet: Sheet, dayOrder: DayOrder, today: Day): Field<Day> {
  const dates = labelledDates(sheet);
  const issue = issueDate(dates, today);
  const read = (order: Order) => {
    const issued = issue && dayIn(issue, order);
    const candidates: (Candidate<Day> & { date?: Dated })[] = [
      ...printedCandidates(dates, order, issued, today),
      ...datesFromTerms(sheet, issued ?? today),
    ];
    const all = rank(candidates);
    const ranked = all.filter(({ score }) => score >= LOWEST_SCORE);
    const due = all[0]?.value;
    const likely = issued !== undefined && soonAfter(today + 3, issued) && soonAfter(due ?? issued, issued);
    return { order, issued, ranked, likely };
  };
  let [chosen, other] = [
    read(dayOrder.order),
    dayOrder.proven || !dates.some((date) => date.numeric) ? undefined : read(otherOrder(dayOrder.order)),
  ];
  // The bill's own date can show that it is not written as its region would.
  if (other?.likely && !chosen.likely) [chosen, other] = [other, chosen];

  const [best, second] = chosen.ranked;

  if (!best) return fieldOf<Day>(null, false, []);

  const isDemand = sheet.notices.has('demand');
  const binds = (role?: Kind) => role === 'due' || role === 'owing' || (isDemand && role === 'collected');
  const [sooner] = chosen.ranked
    .filter(({ date, value }) => binds(date?.role) && value >= today && value < best.value)
    .sort((a, b) => a.value - b.value);
  // Of a demand's two dates, the arrears have the earlier.
  if (sooner && isDemand) return fieldOf(sooner.value, false, chosen.ranked);

  const swapped = other && best.date?.[other.order];
  const ambiguous = other && typeof swapped === 'number' && swapped !== best.value;
  const otherReading = other && ambiguous ? [{ value: swapped, label: ORDER_CHIPS[other.order] }] : [];
  const near = (day: Day) => soonAfter(day, today - 10);
  const settled = !ambiguous || (near(best.value) && !near(swapped));
  const clear = best.score >= SURE_SCORE && best.score - (second?.score ?? 0) >= SURE_LEAD;
  const legible = (best.date?.cell.confidence ?? 0) >= LEGIBLE || best.places > 1;
  const timely = Math.abs(best.value - today) <= 100;
  return fieldOf(best.value, clear && settled && legible && timely && !sooner, [
    ...otherReading,
    ...chosen.ranked.filter(({ value }) => value >= (chosen.issued ?? value)),
  ]);
}
