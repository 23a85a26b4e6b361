import { type Sheet, stacked } from './layout/sheet';
import { depthOf, type Introduction, type Mention, mentionsIn } from './mentions';
import { fieldOf, LEGIBLE } from './ranking';
import type { Field } from './reading';
import { oneSlipApart, skeleton } from './text/fold';
import { hostsIn, isAddress, type Name, tidyName } from './text/names';

const INTRODUCTIONS: Record<Introduction, number> = {
  payee: 6,
  sender: 5.5,
  thanks: 4,
  customer: -7,
  bank: -4,
};
const HOST_ALONE = 3.2;
const LOWEST_SCORE = 1;
const SURE_SCORE = 6;
const SURE_LEAD = 2.5;
const CLEARLY_LEGIBLE = 0.9;
const SHORTLIST = 30;

/** How much the words themselves look like a business's name. */
function wordScore({ name }: Mention): number {
  const kind = name.hasLegalForm ? 2.5 : name.hasTrade && name.distinct ? 2 : 0;
  // With no word of its own, "Water Company" may still be a name, and "Water usage" is not.
  const generic = name.plainness > 0 ? 9 : name.hasLegalForm ? 1.5 : 4;
  const plain = name.distinct ? name.plainness * (kind ? 1.6 : 4) : generic;
  return (
    kind - plain - (name.isPerson && !kind ? 2.5 : 0) - (name.prose ? 4 : 0) - (name.key.length < 3 ? 2.5 : 0)
  );
}

/** How much its place on the page looks like the sender's. */
function placeScore(sheet: Sheet, { name, cell, as }: Mention): number {
  const depth = depthOf(sheet, cell);
  const size = Math.min(2.5, Math.max(0, 3 * (cell.size / sheet.textSize - 1.1)));
  const rest = cell.folded.slice(name.text.length);
  const below = stacked(sheet, cell, 1, 1.6);
  const addressed = isAddress(rest) || (!!below && isAddress(below.folded));
  let score = Math.max(0, 3 - 14 * depth) + size * (depth < 0.25 ? 1 : 0.4) + (addressed ? 1.8 : 0);
  if (as) return score + INTRODUCTIONS[as];
  if (rest.startsWith(':') || (!name.hasLegalForm && /^ ?#?\d+$/.test(rest))) score -= 3;
  if (!name.hasLegalForm && isAddress(cell.folded.slice(0, name.text.length + 8))) score -= 3;

  return score - (cell.confidence < LEGIBLE ? 4 * (LEGIBLE - cell.confidence) + 1 : 0);
}

/** Whether one is the other, or its start or end, as a logo is of a legal name. */
function related(a: string, b: string): boolean {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  return (
    short === long ||
    (short.length >= 3 && long.startsWith(short)) ||
    (short.length >= 5 && (long.includes(short) || oneSlipApart(a, b)))
  );
}

function matchesHost({ key, text }: Name, host: string): boolean {
  const initials = skeleton(text.replace(/\b(?:of|and|the)\b|\B./gi, ''));
  const mostOf = Math.min(key.length, host.length) >= 0.4 * Math.max(key.length, host.length);
  return (
    (related(key, host) && (mostOf || key.startsWith(host))) ||
    (host.length >= 3 && initials.startsWith(host))
  );
}

export function readBiller(sheet: Sheet): Field<string> {
  const mentions = mentionsIn(sheet);
  const hosts = [...new Set(sheet.cells.flatMap((cell) => hostsIn(cell.folded)))].slice(0, SHORTLIST);
  const hostKeys = hosts.map(skeleton);
  const customers = mentions.filter(({ as, name }) => as === 'customer' && name.distinct);
  const everything = skeleton(sheet.cells.map((cell) => cell.folded).join(' '));

  const scored = mentions
    .filter((mention) => mention.as !== 'customer' && wordScore(mention) > -8)
    .map((mention) => ({ ...mention, score: wordScore(mention) + placeScore(sheet, mention) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, SHORTLIST);
  const ranked = scored
    .map((mention) => {
      const { name, as } = mention;
      const telling = name.distinct && name.key.length >= 4;
      const repeats = telling ? everything.split(name.key).length - 2 : 0;
      const hosted = hostKeys.some((host) => (name.distinct ? matchesHost(name, host) : name.key === host));
      const echoed =
        name.distinct &&
        scored.some(
          (it) =>
            it.name.key !== name.key && it.score > 3 && it.name.distinct && related(it.name.key, name.key),
        );
      const isCustomer = !as && customers.some((it) => it.name.key === name.key);
      const support = Math.min(2.4, 0.9 * Math.max(0, repeats)) + (hosted ? 3.5 : 0) + (echoed ? 1 : 0);
      return { ...mention, score: mention.score + support - (isCustomer ? 6 : 0), support };
    })
    // Failing all else, a first line with a word of its own is the best guess.
    .filter(({ score, cell, name }) => score >= (cell.index === 0 && name.distinct ? 0 : LOWEST_SCORE))
    .sort((a, b) => b.score - a.score);

  const chips = ranked
    .filter(({ score }) => score >= HOST_ALONE)
    .map(({ name }) => ({ value: tidyName(name.text), label: '' }));
  const [best] = ranked;
  const [host] = hosts;
  if (host && (best?.score ?? 0) < HOST_ALONE) {
    return fieldOf(tidyName(host.toUpperCase().replace(/-/g, ' ')), false, chips);
  }
  if (!best) return fieldOf<string>(null, false, []);

  // A logo is often read in part, so a fuller spelling that scores nearly as well is the better one.
  const fuller = ranked.find(
    ({ name, score }) =>
      name.key.length > best.name.key.length &&
      name.key.includes(best.name.key) &&
      (name.hasLegalForm || name.hasTrade || name.key.length - best.name.key.length <= 2) &&
      name.plainness <= 0.34 &&
      score >= Math.min(best.score - 3, SURE_SCORE),
  );
  const respelled = ranked.find(
    (it) =>
      it.support > best.support &&
      it.name.key.length >= Math.max(5, best.name.key.length) &&
      oneSlipApart(it.name.key, best.name.key),
  );
  const { name, cell } = fuller ?? respelled ?? best;
  const rival = ranked.find((it) => !related(it.name.key, best.name.key));
  const clear = best.score >= SURE_SCORE && best.score - (rival?.score ?? 0) >= SURE_LEAD;
  // No dictionary checks a name, so one that is printed once has to be read very clearly.
  const legible =
    best.support > 0
      ? cell.confidence >= LEGIBLE
      : cell.confidence >= CLEARLY_LEGIBLE && (name.hasLegalForm || name.hasTrade);
  const others = chips.filter(({ value }) => skeleton(value) !== skeleton(name.text));
  return fieldOf(tidyName(name.text), clear && legible, others);
}
