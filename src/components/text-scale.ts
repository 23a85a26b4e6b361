import { MAX_TEXT_SCALE } from './theme';

/** The mean width of an amount's characters, as a share of the font size. */
const CHARACTER_WIDTH = 0.62;

/** How far an amount may grow with the phone's text setting, and still fit `room` points on one line. */
export function scaleThatFits(amount: string, fontSize: number, room: number): number {
  return Math.max(1, Math.min(MAX_TEXT_SCALE, room / (amount.length * fontSize * CHARACTER_WIDTH)));
}
