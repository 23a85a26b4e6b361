import { rightOf, union } from './layout/boxes';
import { beside, type Cell, type Sheet, stacked } from './layout/sheet';
import { fieldOf, LEGIBLE } from './ranking';
import type { Field } from './reading';
import { oneSlipApart, skeleton } from './text/fold';
import { hostsIn, isAddress, type Name, nameIn, onlyEndsName, tidyName } from './text/names';
import type { Role } from './text/phrases';

type Introduction = Role<'name'>;

/** A name, where it stands, and the phrase that introduces it. */
interface Mention {
  name: Name;
  cell: Cell;
  as?: Introduction;
}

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

const hasValue = (cell?: Cell) => !!cell && (cell.dates.length > 0 || cell.figures.some((it) => it.hasCents));

/** The phrase in a line that introduces a name, and the text that follows it. */
function introductionIn(cell: Cell): { as: Introduction; rest: string } | undefined {
  for (const { role, start, end } of cell.phrases.name) {
    const rest = cell.text.slice(end).replace(/^[ :.,©-]*(?:20\d\d )?/, '');
    if (role === 'payee' || role === 'thanks' || role === 'bank') return { as: role, rest };
    if (start > 1) continue;
    if (rest && /^[a-z]/i.test(cell.text.slice(end))) continue;
    if (!rest || /^ ?[:.]/.test(cell.text.slice(end))) return { as: role, rest };
    // Without a colon, "Customer service" and "From 1 May" introduce nobody.
    const name = nameIn(rest);
    if (
      name &&
      (name.plainness === 0 || (name.hasLegalForm && name.distinct && role === 'sender')) &&
      !/^(?:van|an)\b/.test(cell.folded)
    )
      return { as: role, rest };
  }
  const copyright = /© ?(?:20\d\d,? )?(.+)/.exec(cell.text)?.[1];
  return copyright ? { as: 'thanks', rest: copyright } : undefined;
}

/** The lines that a label with no name of its own points to. A customer's whole address is the customer's. */
function introducedBy(sheet: Sheet, label: Cell, as: Introduction, bare: boolean): Cell[] {
  const right = bare ? beside(sheet, label, 1) : undefined;
  const below = stacked(sheet, label, 1, bare ? 2.2 : 0.8);
  const isNext =
    right && right.x - rightOf(label) < (below ? 0.12 : 0.3) * sheet.width && !introductionIn(right);
  const first = isNext ? right : below;
  if (!first || (!bare && as !== 'customer')) return [];
  const second = as === 'customer' ? stacked(sheet, first, 1, 0.9) : undefined;
  return second ? [first, second] : [first];
}

/** A logo or a long name that takes two lines of one size. */
function withNextLine(sheet: Sheet, cell: Cell): Mention | undefined {
  const next = stacked(sheet, cell, 1, 0.45);
  if (!next || /[\d:]/.test(cell.text + next.text) || cell.text.length + next.text.length > 45)
    return undefined;
  const alike = Math.abs(Math.log(next.height / cell.height)) < 0.35;
  const large = cell.size > 1.25 * sheet.textSize;
  const name = alike && (large || onlyEndsName(next.text)) && nameIn(`${cell.text} ${next.text}`);
  if (!name || name.text.length <= cell.text.length) return undefined;
  return { name, cell: { ...next, ...union(cell, next), height: cell.height } };
}

const depthOf = (sheet: Sheet, cell: Cell) => (cell.y - (sheet.cells[0]?.y ?? 0)) / sheet.height;

/** A row of a table, such as a shop on a card statement. */
function isItem(sheet: Sheet, cell: Cell): boolean {
  if (cell.size > 1.4 * sheet.textSize) return false;
  if (hasValue(cell)) return true;
  if (depthOf(sheet, cell) < 0.2) return false;
  return hasValue(beside(sheet, cell, -1)) || hasValue(beside(sheet, cell, 1));
}

function mentionsIn(sheet: Sheet): Mention[] {
  const introduced = new Map<Cell, Introduction>();
  const mentions: Mention[] = [];
  for (const cell of sheet.cells) {
    if (!/[a-z].?[a-z]/.test(cell.folded)) continue;
    const introduction = introductionIn(cell);
    if (!introduction && !introduced.has(cell) && isItem(sheet, cell)) continue;
    const name = nameIn(introduction?.rest ?? cell.text);
    if (name) mentions.push({ name, cell, as: introduction?.as });
    if (introduction) {
      for (const next of introducedBy(sheet, cell, introduction.as, !introduction.rest)) {
        if (!introduced.has(next)) introduced.set(next, introduction.as);
      }
    } else if (name && !name.prose && !name.hasLegalForm) {
      const longer = withNextLine(sheet, cell);
      if (longer) mentions.push({ ...longer, as: introduced.get(cell) });
    }
  }
  return mentions.map((mention) => ({ ...mention, as: mention.as ?? introduced.get(mention.cell) }));
}

/** How much the words themselves look like a business's name. */
function wordScore({ name }: Mention): number {
  const kind = name.hasLegalForm ? 2.5 : name.hasTrade && name.distinct ? 2 : 0;
  const plain = name.distinct
    ? 4 * name.plainness * (kind ? 0.4 : 1)
    : name.plainness > 0
      ? 9
      : name.hasLegalForm
        ? 1.5
        : 4;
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
    .filter(({ score }) => score >= LOWEST_SCORE)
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
