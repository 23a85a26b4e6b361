import { oneSlipApart, skeleton } from './fold';
import { AMOUNT_LABELS } from '../vocabulary/amount-labels';
import { DATE_LABELS } from '../vocabulary/date-labels';
import { NAME_LABELS } from '../vocabulary/names';
import { NOTICES } from '../vocabulary/notices';

const VOCABULARY = { amount: AMOUNT_LABELS, date: DATE_LABELS, name: NAME_LABELS, notice: NOTICES };

export type Topic = keyof typeof VOCABULARY;
export type Role<T extends Topic> = keyof (typeof VOCABULARY)[T] & string;

/** A stretch of one line's text. */
export interface Range {
  start: number;
  end: number;
}

export interface Phrase<Kind extends string> extends Range {
  role: Kind;
}

export type Phrases = { [T in Topic]: Phrase<Role<T>>[] };

interface Entry {
  letters: string;
  topic: Topic;
  role: string;
  /** It may have one letter wrong, added or missing. */
  forgiving: boolean;
}

const KEY_LENGTH = 4;
/** A phrase this long is no accident, even where the spaces around it were lost. */
const UNMISTAKABLE = 8;
/** A phrase this long survives a slip. */
const FORGIVING = 9;

/** One slip leaves either the head or the tail of a phrase whole. */
const byHead = new Map<string, Entry[]>();
const byTail = new Map<string, Entry[]>();

function file(index: Map<string, Entry[]>, key: string, entry: Entry) {
  if (!index.get(key)?.push(entry)) index.set(key, [entry]);
}

for (const [topic, roles] of Object.entries(VOCABULARY)) {
  for (const [role, list] of Object.entries(roles)) {
    for (const phrase of list.replace(/\s+/g, ' ').split(', ')) {
      const letters = skeleton(phrase);
      // Without its first letter, "à réception" is another phrase altogether.
      const forgiving = letters.length >= FORGIVING && phrase[1] !== ' ';
      const entry = { letters, topic: topic as Topic, role, forgiving };
      file(byHead, entry.letters.slice(0, KEY_LENGTH), entry);
      if (forgiving) file(byTail, entry.letters.slice(-KEY_LENGTH), entry);
    }
  }
}

const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'i', 5: 's' };

/** A line's skeleton, in which a number is "#". */
interface Spelling {
  letters: string;
  /** Where each word starts among the letters, and where in the line. */
  words: { at: number; index: number }[];
  /** True where a word starts or ends. */
  edges: boolean[];
}

function spell(text: string, folded: string): Spelling {
  const tidy = folded
    .replaceAll('l', 'i')
    .replace(/[a-z][015](?=[a-z])/g, (pair) => pair.charAt(0) + LOOKALIKES[pair.charAt(1)]);
  const humped = /[a-z][A-Z]/.test(text);
  const spelling: Spelling = { letters: '', words: [], edges: [true] };
  let index = 0;
  for (const word of tidy.match(/[a-z]+|\d+/g) ?? []) {
    index = tidy.indexOf(word, index);
    const at = spelling.letters.length;
    const hump = humped ? text.slice(index, index + word.length).search(/[a-z][A-Z]/) : -1;
    spelling.words.push({ at, index });
    spelling.letters += word < 'a' ? '#' : word;
    if (hump >= 0) spelling.edges[at + hump + 1] = true;
    spelling.edges[spelling.letters.length] = true;
    index += word.length;
  }
  return spelling;
}

function placeInLine({ words }: Spelling, at: number): number {
  const word = words.findLast((it) => it.at <= at);
  return word ? word.index + at - word.at : 0;
}

type Match = Range & { entry: Entry; merit: number };

function matchesIn({ letters, edges }: Spelling): Match[] {
  const matches: Match[] = [];
  const tryNearly = (entry: Entry, start: number, end: number) => {
    if (!oneSlipApart(letters.slice(start, end), entry.letters)) return;
    matches.push({ entry, start, end, merit: Math.min(end - start, entry.letters.length) - 1.5 });
  };
  const tryFrom = (start: number, entry: Entry) => {
    const { length } = entry.letters;
    const end = start + length;
    if (letters.startsWith(entry.letters, start)) {
      const sound = length >= UNMISTAKABLE || (edges[start] && edges[end]);
      if (sound) matches.push({ entry, start, end, merit: length });
    } else if (entry.forgiving && edges[start]) {
      for (let stop = end - 1; stop <= end + 1; stop++) if (edges[stop]) tryNearly(entry, start, stop);
    }
  };
  const tryUpTo = (end: number, entry: Entry) => {
    const start = end - entry.letters.length;
    for (let from = Math.max(0, start - 1); from <= start + 1; from++) {
      if (edges[from]) tryNearly(entry, from, end);
    }
  };

  for (let start = 0, end; (end = edges.indexOf(true, start + 1)) > 0; start = end) {
    // Only a long word can be several whose spaces were lost.
    const last = end - start >= UNMISTAKABLE ? end - 1 : start;
    for (let at = start; at <= last && at + KEY_LENGTH <= letters.length; at++) {
      const heads = byHead.get(letters.slice(at, at + KEY_LENGTH));
      if (heads) for (const entry of heads) tryFrom(at, entry);
    }
    for (let stop = Math.max(end, start + 2); stop < start + KEY_LENGTH; stop++) {
      if (edges[stop]) byHead.get(letters.slice(start, stop))?.forEach((entry) => tryFrom(start, entry));
    }
    const tails = end >= FORGIVING - 1 && byTail.get(letters.slice(end - KEY_LENGTH, end));
    if (tails) for (const entry of tails) tryUpTo(end, entry);
  }
  return matches;
}

/** The vocabulary's phrases in a line, in order. Within a topic they never overlap. */
export function findPhrases(text: string, folded: string): Phrases {
  const phrases: Phrases = { amount: [], date: [], name: [], notice: [] };
  if (!/[a-z]{2}/.test(folded)) return phrases;
  const spelling = spell(text, folded);
  const kept: Match[] = [];
  for (const match of matchesIn(spelling).sort((a, b) => b.merit - a.merit)) {
    const { entry, start, end } = match;
    if (!kept.some((it) => it.end > start && it.start < end && it.entry.topic === entry.topic))
      kept.push(match);
  }
  for (const { entry, start, end } of kept.sort((a, b) => a.start - b.start)) {
    const found: Phrase<string>[] = phrases[entry.topic];
    found.push({
      role: entry.role,
      start: placeInLine(spelling, start),
      end: placeInLine(spelling, end - 1) + 1,
    });
  }
  return phrases;
}
