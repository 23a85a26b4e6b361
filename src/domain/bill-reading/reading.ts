import type { Day } from '../calendar/day';
import type { Cents } from '../money/money-format';

export type Confidence = 'high' | 'low';

export interface RunnerUp<Value> {
  value: Value;
  /** Short, for a chip: "Minimum payment", "Day first". Empty where the value speaks for itself. */
  label: string;
}

export interface Field<Value> {
  value: Value | null;
  /** Always low where the value is null. */
  confidence: Confidence;
  /** Best first, at most four, and never the value itself. */
  runnersUp: RunnerUp<Value>[];
}

export interface BillReading {
  /** Never longer than a bill's name may be. */
  biller: Field<string>;
  /** Always above zero. */
  amountCents: Field<Cents>;
  dueDate: Field<Day>;
  flags: {
    /** The due date is more than a year from today, either way. */
    farDate: boolean;
    /** The bill shows a credit or a zero balance, so no amount is proposed. */
    nothingToPay: boolean;
    /** The bill says that it will be collected by autopay or direct debit. */
    autopay: boolean;
  };
}

export interface ReadingContext {
  today: Day;
  /** The user's, such as "en-GB". It settles day order only where the bill does not. */
  locale: string;
}
