import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import type { ValueProps } from '@/components/form/field';
import { useFormat } from '@/components/format';
import type { Day } from '@/domain/calendar/day';
import type { Repeat, Rule, Series } from '@/domain/records';
import { describeRepeat } from '@/domain/series/describe';

export type Pattern = Pick<Rule, 'repeat' | 'shift'>;

const every = (count: number, unit: Repeat['unit']): Pattern => ({
  repeat: { every: count, unit },
  shift: 'none',
});

export const MONTHLY = every(1, 'month');
export const BIWEEKLY = every(2, 'week');
const SEMIMONTHLY: Pattern = {
  repeat: { every: 1, unit: 'month', on: { dates: [1, 15] } },
  shift: 'earlier',
};

const PATTERNS: Record<Series['kind'], Pattern[]> = {
  bill: [{ repeat: null, shift: 'none' }, every(1, 'week'), BIWEEKLY, MONTHLY, every(1, 'year')],
  income: [every(1, 'week'), BIWEEKLY, SEMIMONTHLY, MONTHLY],
};

interface Props {
  kind: Series['kind'];
  date: Omit<ValueProps<string>, 'label'>;
  pattern: Omit<ValueProps<Pattern>, 'label'>;
  /** The first dates that these choices give. */
  nextDates: Day[];
  decorateDate?: (field: ReactNode) => ReactNode;
}

export function ScheduleFields({ kind, date, pattern, nextDates, decorateDate = (field) => field }: Props) {
  const format = useFormat();
  const options = PATTERNS[kind].map((value) => ({ value, label: describeRepeat(value.repeat) }));
  const current = describeRepeat(pattern.value.repeat);
  if (!options.some(({ label }) => label === current)) options.push({ value: pattern.value, label: current });
  return (
    <>
      {decorateDate(<DateField label={kind === 'bill' ? 'Due date' : 'Next payday'} {...date} />)}
      <ChoiceField
        label="Repeats"
        options={options}
        hint={nextDates.length > 1 ? `Next: ${nextDates.map(format.day).join(' · ')}` : undefined}
        {...pattern}
      />
    </>
  );
}
