import type { Box } from '../page';

export const rightOf = (box: Box) => box.x + box.width;
export const bottomOf = (box: Box) => box.y + box.height;

/** How far apart two boxes' middles are, up or down, in heights of the taller. */
export function rowOffset(a: Box, b: Box): number {
  return Math.abs(a.y - b.y + (a.height - b.height) / 2) / Math.max(a.height, b.height);
}

/** The width that two boxes share, or less than zero by the gap between them. */
export function overlap(a: Box, b: Box): number {
  return Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
}

export function union(a: Box, b: Box): Box {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  return {
    x,
    y,
    width: Math.max(rightOf(a), rightOf(b)) - x,
    height: Math.max(bottomOf(a), bottomOf(b)) - y,
  };
}
