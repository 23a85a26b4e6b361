const foldCharacter = (character: string) =>
  character === 'ß' ? 's' : character.normalize('NFKD').charAt(0).toLowerCase().charAt(0);

/** Lower case without accents, and of the same length, so that a position in one is a position in the other. */
export function fold(text: string): string {
  return text.replace(/[^ -~]/g, foldCharacter).toLowerCase();
}

/** Letters alone, for comparing words. Recognizers drop spaces, and mistake i for l. */
export function skeleton(text: string): string {
  return fold(text)
    .replace(/[^a-z]+/g, '')
    .replaceAll('l', 'i');
}

export const wordsOf = (list: string) => list.trim().split(/\s+/);

/** Equal, or but for one letter that is wrong, added or missing. */
export function oneSlipApart(a: string, b: string): boolean {
  const half = Math.min(a.length, b.length) >> 1;
  if (!b.startsWith(a.slice(0, half)) && !b.endsWith(a.slice(a.length - half))) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  return a.slice(same + Number(a.length >= b.length)) === b.slice(same + Number(b.length >= a.length));
}
