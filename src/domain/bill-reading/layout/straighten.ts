import type { Line } from '../page';

const STEEPEST = 0.2;
const COARSE_STEP = 0.016;
const FINE_STEP = 0.004;
const LINES_SAMPLED = 60;

export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** How many pairs of places lie close together, nearer pairs counting for more. */
function crowding(places: Float64Array, reach: number): number {
  places.sort();
  let [sum, last] = [0, -Infinity];
  for (const place of places) {
    if (place - last < reach) sum += 1 - (place - last) / reach;
    last = place;
  }
  return sum;
}

/** The slope of the page's rows: the one at which most lines share a row, a left edge or a height. */
function slopeOf(lines: Line[]): number {
  const sample = lines.slice(0, LINES_SAMPLED);
  const reach = 0.3 * median(sample.map((line) => line.height));
  const rows = new Float64Array(sample.length);
  const [edges, heights] = [rows.slice(), rows.slice()];
  const order = (slope: number) => {
    sample.forEach(({ x, y, width, height }, at) => {
      rows[at] = y + height / 2 - slope * (x + width / 2);
      edges[at] = x + slope * (y + height / 2 - (slope * width) / 2);
      heights[at] = height - Math.abs(slope) * width;
    });
    return crowding(rows, reach) + crowding(edges, reach) + crowding(heights, reach);
  };
  // A box around a sloping line is at least as tall as the line's rise.
  const steepest = Math.min(STEEPEST, ...sample.map((line) => line.height / line.width));
  let best = { slope: 0, order: order(0) + 1 };
  const search = (middle: number, span: number, step: number) => {
    for (let offset = step; offset <= span; offset += step) {
      for (const slope of [middle - offset, middle + offset]) {
        const found = order(slope);
        if (found > best.order) best = { slope, order: found };
      }
    }
  };
  search(0, steepest, COARSE_STEP);
  search(best.slope, COARSE_STEP / 2, FINE_STEP);
  return best.slope;
}

/** The lines as they would lie had the page been held level. */
export function straighten(lines: Line[]): Line[] {
  const slope = slopeOf(lines);
  if (slope === 0) return lines;
  return lines.map((line) => {
    const [x, y] = [line.x + line.width / 2, line.y + line.height / 2];
    const height = Math.max(line.height - Math.abs(slope) * line.width, line.height / 5);
    return { ...line, x: line.x + slope * y, y: y - slope * x - height / 2, height };
  });
}
