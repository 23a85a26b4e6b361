import { dayOf, toIso, weekday } from './day';
import { isWorkingDay } from './working-days';

// The weekdays on which banks close, as published:
// - US: the Federal Reserve's release K.8, for the Reserve Banks.
// - GB and GB-SCT: GOV.UK's bank holiday data (Open Government Licence), in years with no one-off day.
// - CA: National Bank of Canada's calendar for 2024, and ICS Courier's for the substitute days of 2023,
//   both without the provincial days of February, June and 2 January.
const PUBLISHED = [
  ['US', 2026, '01-01 01-19 02-16 05-25 06-19 09-07 10-12 11-11 11-26 12-25'],
  ['US', 2027, '01-01 01-18 02-15 05-31 07-05 09-06 10-11 11-11 11-25'],
  ['US', 2028, '01-17 02-21 05-29 06-19 07-04 09-04 10-09 11-23 12-25'],
  ['US', 2029, '01-01 01-15 02-19 05-28 06-19 07-04 09-03 10-08 11-12 11-22 12-25'],
  ['US', 2030, '01-01 01-21 02-18 05-27 06-19 07-04 09-02 10-14 11-11 11-28 12-25'],
  ['GB', 2017, '01-02 04-14 04-17 05-01 05-29 08-28 12-25 12-26'],
  ['GB', 2018, '01-01 03-30 04-02 05-07 05-28 08-27 12-25 12-26'],
  ['GB', 2019, '01-01 04-19 04-22 05-06 05-27 08-26 12-25 12-26'],
  ['GB', 2021, '01-01 04-02 04-05 05-03 05-31 08-30 12-27 12-28'],
  ['GB-SCT', 2014, '01-01 01-02 04-18 05-05 05-26 08-04 12-01 12-25 12-26'],
  ['GB-SCT', 2015, '01-01 01-02 04-03 05-04 05-25 08-03 11-30 12-25 12-28'],
  ['GB-SCT', 2016, '01-01 01-04 03-25 05-02 05-30 08-01 11-30 12-26 12-27'],
  ['GB-SCT', 2017, '01-02 01-03 04-14 05-01 05-29 08-07 11-30 12-25 12-26'],
  ['GB-SCT', 2019, '01-01 01-02 04-19 05-06 05-27 08-05 12-02 12-25 12-26'],
  ['CA', 2023, '01-02 04-07 05-22 07-03 08-07 09-04 10-02 10-09 11-13 12-25 12-26'],
  ['CA', 2024, '01-01 03-29 05-20 07-01 08-05 09-02 09-30 10-14 11-11 12-25 12-26'],
];

test.each(PUBLISHED)('%s in %i', (region, year, dates) => {
  const closed = [];
  for (let day = dayOf(year, 1, 1); day <= dayOf(year, 12, 31); day++) {
    if (weekday(day) % 6 !== 0 && !isWorkingDay(day, region)) closed.push(toIso(day).slice(5));
  }
  expect(closed.join(' ')).toBe(dates);
});
