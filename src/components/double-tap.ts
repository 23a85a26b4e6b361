/** Where a finger or the mouse pressed. A key or a screen reader has no place. */
export interface Spot {
  pageX?: number;
  pageY?: number;
}

const WITHIN_MS = 400;
const WITHIN_POINTS = 32;

let last = { control: '', time: -Infinity, x: NaN, y: NaN };

/** True for the second half of a double tap, when the first has put another control under the finger. */
export function isStrayTap(control: string, { pageX: x = NaN, pageY: y = NaN }: Spot = {}): boolean {
  const time = performance.now();
  const isSecond = time - last.time < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
  const isStray = isSecond && control !== last.control;
  last = { control: isStray ? last.control : control, time, x, y };
  return isStray;
}
