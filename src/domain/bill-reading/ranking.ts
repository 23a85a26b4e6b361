import type { Field, RunnerUp } from './reading';

export interface Candidate<Value> extends RunnerUp<Value> {
  score: number;
}

const MOST_RUNNERS_UP = 4;

/** Best first, one for each value. A value that is found in several places gains by their agreement. */
export function rank<Item extends Candidate<unknown>>(candidates: Item[]): (Item & { places: number })[] {
  const best = new Map<unknown, Item & { places: number }>();
  for (const candidate of [...candidates].sort((a, b) => b.score - a.score)) {
    const held = best.get(candidate.value);
    if (!held) best.set(candidate.value, { ...candidate, places: 1 });
    else if (++held.places <= 3) held.score += 0.25 + 0.1 * Math.max(0, candidate.score);
  }
  return [...best.values()].sort((a, b) => b.score - a.score);
}

export function fieldOf<Value>(value: Value | null, sure: boolean, others: RunnerUp<Value>[]): Field<Value> {
  const seen = new Set([value]);
  const runnersUp = others
    .filter((other) => !seen.has(other.value) && seen.add(other.value))
    .slice(0, MOST_RUNNERS_UP)
    .map((other) => ({ value: other.value, label: other.label }));
  return { value, confidence: sure && value !== null ? 'high' : 'low', runnersUp };
}

/** Below this, the recognizer itself doubted the line. */
export const LEGIBLE = 0.7;
