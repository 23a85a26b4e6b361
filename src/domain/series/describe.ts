import { ordinal, weekdayName } from '../calendar/day-format';
import type { Repeat } from '../records';

const NTH = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' };
const EACH = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

/** "Monthly", "Every 2 weeks", "Every third Wednesday" or "1st and 15th". */
export function describeRepeat(repeat: Repeat | null): string {
  if (!repeat) return 'Once';
  const { every, unit, on } = repeat;
  const interval = every === 1 ? EACH[unit] : `Every ${every} ${unit}s`;
  if (!on) return interval;
  const monthly = every === 1 && unit === 'month';
  if ('nth' in on) {
    const day = `${NTH[on.nth]} ${weekdayName(on.weekday)}`;
    return monthly ? `Every ${day}` : `${interval} on the ${day}`;
  }
  const dates = on.dates.map((date) => (date === 31 ? 'last day' : ordinal(date))).join(' and ');
  return monthly && on.dates.length === 2 ? `Twice a month, ${dates}` : `${interval} on the ${dates}`;
}
