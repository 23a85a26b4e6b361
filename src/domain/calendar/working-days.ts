import { civil, type Day, dayOf, nthWeekday, weekday } from './day';

/** The Federal Reserve, England and Wales, Scotland, and Canada's payment system. */
export const HOLIDAY_REGIONS = ['US', 'GB', 'GB-SCT', 'CA'] as const;
export type HolidayRegion = (typeof HOLIDAY_REGIONS)[number];

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;

const isWeekend = (day: Day) => weekday(day) % 6 === 0;

/** The Gregorian computus. */
function easterSunday(year: number): Day {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const lunar = Math.floor((8 * century + 13) / 25);
  const epact = (19 * golden + 15 + century - Math.floor(century / 4) - lunar) % 30;
  const correction = epact === 29 || (epact === 28 && golden > 10) ? 1 : 0;
  const fullMoon = dayOf(year, 3, 21) + epact - correction;
  return fullMoon + 7 - weekday(fullMoon);
}

/** A holiday on a weekend is kept on the next weekday that is not a holiday already. */
function withSubstitutes(dates: Day[]): Day[] {
  const kept = dates.filter((day) => !isWeekend(day));
  for (let day of dates.filter(isWeekend)) {
    while (isWeekend(day) || kept.includes(day)) day++;
    kept.push(day);
  }
  return kept;
}

function holidaysIn(region: HolidayRegion, year: number): Day[] {
  const on = (month: number, date: number) => dayOf(year, month, date);
  const monday = (month: number, nth: number) => nthWeekday(year, month, nth, MONDAY);
  const easter = easterSunday(year);
  const commonwealth = (...own: Day[]) => [
    easter - 2,
    ...withSubstitutes([on(1, 1), ...own, on(12, 25), on(12, 26)]),
  ];
  switch (region) {
    case 'US':
      // The Federal Reserve stays open on the Friday before a Saturday holiday.
      return [on(1, 1), on(6, 19), on(7, 4), on(11, 11), on(12, 25)]
        .map((day) => (weekday(day) === SUNDAY ? day + 1 : day))
        .concat(monday(1, 3), monday(2, 3), monday(5, -1), monday(9, 1), monday(10, 2))
        .concat(nthWeekday(year, 11, 4, THURSDAY));
    case 'GB':
      return [...commonwealth(), easter + 1, monday(5, 1), monday(5, -1), monday(8, -1)];
    case 'GB-SCT':
      return [...commonwealth(on(1, 2), on(11, 30)), monday(5, 1), monday(5, -1), monday(8, 1)];
    case 'CA': {
      const victoriaDay = on(5, 24) - ((weekday(on(5, 24)) + 6) % 7);
      const fixed = commonwealth(on(7, 1), on(9, 30), on(11, 11));
      return [...fixed, victoriaDay, monday(8, 1), monday(9, 1), monday(10, 2)];
    }
  }
}

const holidaysByYear = new Map<string, Set<Day>>();

export function isWorkingDay(day: Day, region: HolidayRegion | null): boolean {
  if (isWeekend(day)) return false;
  if (!region) return true;
  const { year } = civil(day);
  let holidays = holidaysByYear.get(region + year);
  if (!holidays) holidaysByYear.set(region + year, (holidays = new Set(holidaysIn(region, year))));
  return !holidays.has(day);
}

/** The day itself when banks are open, or else the closest working day in that direction. */
export function toWorkingDay(day: Day, step: 1 | -1, region: HolidayRegion | null): Day {
  while (!isWorkingDay(day, region)) day += step;
  return day;
}
