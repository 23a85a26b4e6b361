import type { Figure } from './figures';
import type { Cents } from '../../money/money-format';

// What a sentence says of a figure, beyond its label.

interface Line {
  folded: string;
  figures: Figure[];
}
type InLine = Figure & { cell: Line };

/** The old amount in "changes from £120 to £95". */
export const isReplaced = ({ folded }: Line, { start, end }: Figure) =>
  /\b(?:from|von|van|de) \W{0,2}$/.test(folded.slice(Math.max(0, start - 8), start)) &&
  /^\W{0,3}(?:to|auf|naar|a) \W{0,2}\d/.test(folded.slice(end, end + 12));

/** The new amount there. */
export function isReplacement({ cell, start }: InLine): boolean {
  const before = cell.figures.findLast(({ end }) => end <= start);
  return !!before && isReplaced(cell, before);
}

/** For the rent in "rent of £500 plus £40 towards the arrears", the £40. Otherwise zero. */
export function addedTo({ cell, end }: InLine): Cents {
  const next = cell.figures.find(({ start }) => start >= end);
  const isAdded =
    next?.hasCurrency && /^[a-z ,]{0,20} plus [a-z ]{0,20}\W$/.test(cell.folded.slice(end, next.start));
  return isAdded ? next.cents : 0;
}

/** As in "10 payments of £49". */
export const isOneOfSeveral = ({ cell, start }: InLine) =>
  /\b\d\d? (?:[a-z]+ )?(?:payments|instal+ments) of \W?$/.test(
    cell.folded.slice(Math.max(0, start - 40), start),
  );

/** As in "£49 a month". */
export const isPerPeriod = ({ cell, end }: InLine) =>
  /^ (?:a|per|each|every) (?:month|fortnight|week)\b/.test(cell.folded.slice(end, end + 18));
