import { wordsOf } from './fold';
import type { Range } from './phrases';
import { civil, type Day, realDay } from '../../calendar/day';
import { MONTHS } from '../vocabulary/date-labels';

export type Order = 'dayFirst' | 'monthFirst';

/** A date as printed, with the day that it means in each order, or null where that is no real day. */
export interface PrintedDate extends Range, Record<Order, Day | null> {
  hasYear: boolean;
  /** All in digits with the year last, so that the order matters. */
  numeric: boolean;
  dotted: boolean;
}

const MONTH_NUMBERS = new Map(MONTHS.flatMap((names, at) => wordsOf(names).map((name) => [name, at + 1])));
const MONTH = [...MONTH_NUMBERS.keys()].sort((a, b) => b.length - a.length).join('|');
const ORDINAL = '(?:st|nd|rd|th|er|ste|e|o|°)?';
const FULL_YEAR = '(?:19|20)\\d\\d';

const ANY_MONTH = new RegExp(MONTH);
const DAY_THEN_NAME = new RegExp(
  `(?<!\\d[.,:]?)(\\d\\d?)${ORDINAL}[ ./-]{0,2}(?:de ?|of )?(${MONTH})(?:(?![a-z])|(?=del? ?\\d))` +
    `(?:[ .,/-]{0,3}(?:del? ?)?(${FULL_YEAR})(?!\\d)|\\.?[ /'-]?(\\d\\d)(?![.,:/]?\\d))?`,
  'g',
);
const NAME_THEN_DAY = new RegExp(
  `(${MONTH})[ ./-]{0,2}(\\d\\d?)${ORDINAL}(?:[ .,/-]{0,3}(${FULL_YEAR})(?!\\d)|(?:, ?|[/-])(\\d\\d)(?![.,]?\\d|x)|(?!\\d|[.,]\\d\\d(?!x)))`,
  'g',
);
const YEAR_FIRST = /(?<!\d)(20\d\d) ?([./-]) ?(\d\d?) ?\2 ?(\d\d?)(?!\d)/g;
const YEAR_LAST = /(?<!\d[.,/]?)(\d\d?) ?([./-]) ?(\d\d?) ?[./-] ?((?:19|20)\d\d|\d\d(?![\dx]|[.,/-]\d{3}))/g;
/** One of the two strokes was lost, or read as a 1. */
const LOST_STROKE = /(?<![\d/])(\d\d)(?:1?(\d\d)\/|\/(\d\d)1?)(20\d\d)(?!\d)/g;
const SPACED = /(?<![\d.,/] ?)(\d\d) (\d\d) (20\d\d)(?! ?\d)/g;
const NO_YEAR = /(?<![\d/.,$£€-])(\d\d?)(?:\/(\d\d?)(?![\d%]|\/\d{1,2}(?![\dx]))|\.(\d\d?)\.(?= [a-z]))/g;

/** A missing year is the one that puts the date nearest to today. */
function resolve(year: string | undefined, month: number, date: number, today: Day): Day | null {
  if (year) return realDay(Number(year) + (year.length === 2 ? 2000 : 0), month, date);
  const thisYear = civil(today).year;
  const days = [1, 0, -1].flatMap((ahead) => realDay(thisYear + ahead, month, date) ?? []);
  return days.sort((a, b) => Math.abs(a - today) - Math.abs(b - today))[0] ?? null;
}

export const blank = (text: string, { start, end }: Range) =>
  text.slice(0, start) + '_'.repeat(end - start) + text.slice(end);

/** The dates in a folded line, in order. */
export function findDates(folded: string, today: Day): PrintedDate[] {
  const dates: PrintedDate[] = [];
  let rest = folded;
  const add = (match: RegExpExecArray, year: string | undefined, month: number, date: number, mark = '') => {
    const dayFirst = resolve(year, month, date, today);
    const monthFirst = mark ? resolve(year, date, month, today) : dayFirst;
    if (dayFirst === null && monthFirst === null) return;
    const range = { start: match.index, end: match.index + match[0].length };
    dates.push({ ...range, dayFirst, monthFirst, hasYear: !!year, numeric: !!mark, dotted: mark === '.' });
    rest = blank(rest, range);
  };
  const monthNamed = (name = '') => MONTH_NUMBERS.get(name) ?? 0;

  if (/\d ?[./ -] ?\d\d? ?[./ -] ?\d/.test(rest)) {
    for (const it of rest.matchAll(YEAR_FIRST)) add(it, it[1], Number(it[3]), Number(it[4]));
    for (const it of rest.matchAll(YEAR_LAST)) add(it, it[4], Number(it[3]), Number(it[1]), it[2]);
    for (const it of rest.matchAll(SPACED)) add(it, it[3], Number(it[2]), Number(it[1]), ' ');
  }
  if (rest.includes('/')) {
    for (const it of rest.matchAll(LOST_STROKE)) add(it, it[4], Number(it[2] ?? it[3]), Number(it[1]), '/');
  }
  if (/[a-z]{3}/.test(rest) && ANY_MONTH.test(rest)) {
    // "Page 2 May 10, 2027" is no 2 May, so a form with its full year goes first.
    for (const it of rest.matchAll(NAME_THEN_DAY))
      if (it[3]) add(it, it[3], monthNamed(it[1]), Number(it[2]));
    for (const it of rest.matchAll(DAY_THEN_NAME)) add(it, it[3] ?? it[4], monthNamed(it[2]), Number(it[1]));
    for (const it of rest.matchAll(NAME_THEN_DAY)) {
      if (!/[a-z]/.test(rest.charAt(it.index - 1))) add(it, it[4], monthNamed(it[1]), Number(it[2]));
    }
  }
  if (/\d\/\d|\d\. /.test(rest) && !/^(?:page|pagina|seite|blad)/.test(rest)) {
    for (const it of rest.matchAll(NO_YEAR)) {
      if (it[0] !== '24/7') add(it, undefined, Number(it[2] ?? it[3]), Number(it[1]), it[2] ? '/' : '.');
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}
