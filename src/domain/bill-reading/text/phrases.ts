import { AMOUNT_LABELS } from '../vocabulary/amount-labels';
import { DATE_LABELS } from '../vocabulary/date-labels';
import { NAME_LABELS } from '../vocabulary/names';
import { NOTICES } from '../vocabulary/notices';
import { oneSlipApart, skeleton } from './fold';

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
}

const KEY_LENGTH = 3;
/** A phrase this long is no accident, even where the spaces around it were lost. */
const UNMISTAKABLE = 8;
/** A phrase this long may have one letter wrong, added or missing. */
const FORGIVING = 9;

/** One slip leaves either the head or the tail of a phrase whole. */
const byHead = new Map<string, Entry[]>();
const byTail = new Map<string, Entry[]>();

function file(index: Map<string, Entry[]>, key: string, entry: Entry) {
  if (!index.get(key)?.push(entry)) index.set(key, [entry]);
}

for (const [topic, roles] of Object.entries(VOCABULARY)) {
  for (const [role, list] of Object.entries(roles)) {
    for (const phrase of list.replace(/\s/g, '').split(',')) {
      const entry = { letters: skeleton(phrase), topic: topic as Topic, role };
      file(byHead, entry.letters.slice(0, KEY_LENGTH), entry);
      if (entry.letters.length >= FORGIVING) file(byTail, entry.letters.slice(-KEY_LENGTH), entry);
    }
  }
}

const LOOKALIKES: Record<string, string> = { l: 'i', 0: 'o', 1: 'i', 5: 's' };

/** The line's skeleton, with where each letter stood and where words start. A number becomes "#". */
function spell(text: string, folded: string) {
  const tidy = folded.replace(/l|[015](?=[a-z])/g, (found, at: number) =>
    found === 'l' || /[a-z]/.test(folded.charAt(at - 1)) ? (LOOKALIKES[found] ?? found) : found,
  );
  let letters = '';
  const places: number[] = [];
  const edges: boolean[] = [];
  for (const { 0: word, index } of tidy.matchAll(/[a-z]+|\d+/g)) {
    const spelled = word < 'a' ? '#' : word;
    edges[letters.length] = true;
    for (let at = index; at < index + spelled.length; at++) places.push(at);
    const hump = text.slice(index, index + spelled.length).search(/[a-z][A-Z]/);
    if (hump >= 0) edges[letters.length + hump + 1] = true;
    letters += spelled;
  }
  edges[letters.length] = true;
  return { letters, places, edges };
}

/** The vocabulary's phrases in a line, in order. Within a topic they never overlap. */
export function findPhrases(text: string, folded: string): Phrases {
  const phrases: Phrases = { amount: [], date: [], name: [], notice: [] };
  if (!/[a-z]{2}/.test(folded)) return phrases;
  const { letters, places, edges } = spell(text, folded);
  const matches: (Range & { entry: Entry; merit: number })[] = [];

  const tryNearly = (entry: Entry, start: number, end: number) => {
    if (edges[start] && edges[end] && oneSlipApart(letters.slice(start, end), entry.letters)) {
      matches.push({ entry, start, end, merit: Math.min(end - start, entry.letters.length) - 1.5 });
    }
  };
  for (let at = 0; at < letters.length - 1; at++) {
    const key = letters.slice(at, at + KEY_LENGTH);
    const startsWord = edges[at];
    if (startsWord && edges[at + 2] && key.length > 2) {
      byHead
        .get(key.slice(0, 2))
        ?.forEach((entry) => matches.push({ entry, start: at, end: at + 2, merit: 2 }));
    }
    const heads = byHead.get(key);
    if (heads) {
      for (const entry of heads) {
        const { length } = entry.letters;
        const end = at + length;
        if (end > letters.length + 1) continue;
        if (letters.startsWith(entry.letters, at)) {
          const sound = (startsWord && edges[end]) || length >= UNMISTAKABLE;
          if (sound) matches.push({ entry, start: at, end, merit: length });
        } else if (startsWord && length >= FORGIVING) {
          for (let slip = -1; slip <= 1; slip++) if (edges[end + slip]) tryNearly(entry, at, end + slip);
        }
      }
    }
    const end = at + KEY_LENGTH;
    if (!edges[end] || end < FORGIVING - 1) continue;
    byTail.get(key)?.forEach((entry) => {
      const start = end - entry.letters.length;
      for (let slip = -1; slip <= 1; slip++) if (edges[start + slip]) tryNearly(entry, start + slip, end);
    });
  }

  for (const match of matches.sort((a, b) => b.merit - a.merit)) {
    const found: Phrase<string>[] = phrases[match.entry.topic];
    const [start, end] = [places[match.start] ?? 0, (places[match.end - 1] ?? 0) + 1];
    if (found.every((other) => other.end <= start || other.start >= end)) {
      found.push({ role: match.entry.role, start, end });
    }
  }
  if (matches.length > 1) for (const found of Object.values(phrases)) found.sort((a, b) => a.start - b.start);
  return phrases;
}
