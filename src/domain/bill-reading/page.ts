/** An upright box, in the page's own units, from its top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Line extends Box {
  text: string;
  /** How sure the recognizer was, from 0 to 1, where it says. */
  confidence?: number;
}

/** What a recognizer saw. The lines may come in any order. */
export interface Page {
  width: number;
  height: number;
  lines: Line[];
}

/** A crowded bill has about 300 lines. Anything past these limits is left unread. */
export const MAX_LINES = 1000;
export const MAX_LINE_LENGTH = 1000;

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const LINE_PITCH = 26;
const TAB_STOP = 24;

/** Lays pasted text out as a typewriter would, so that its rows and columns read like a printed page's. */
export function pageFromText(text: string): Page {
  const lines: Line[] = [];
  let y = 0;
  for (const row of text.split(/\r\n|[\n\r\u2028\u2029]/)) {
    if (lines.length >= MAX_LINES) break;
    const before = lines.length;
    let column = 0;
    for (const cell of row.slice(0, MAX_LINE_LENGTH).split('\t')) {
      for (const { 0: words, index } of cell.matchAll(/\S+(?:\s{1,2}\S+)*/g)) {
        const x = (column + index) * CHARACTER_WIDTH;
        lines.push({ text: words, x, y, width: words.length * CHARACTER_WIDTH, height: LINE_HEIGHT });
      }
      column = Math.ceil((column + cell.length + 3) / TAB_STOP) * TAB_STOP;
    }
    // Mail programs pad with empty rows, which say nothing of how far apart two lines are.
    if (lines.length > before) y += LINE_PITCH;
  }
  return { width: 80 * CHARACTER_WIDTH, height: Math.max(y, 40 * LINE_PITCH), lines };
}
