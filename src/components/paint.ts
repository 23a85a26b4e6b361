import { styleTable } from './style-table';
import { type ColorName, type Colors, palettes, useScheme } from './theme';

export interface Painted {
  /** The background's colour. */
  ground?: ColorName;
  /** The border's. */
  edge?: ColorName;
}

const paintsOf = (colors: Colors) => ({
  inks: styleTable(colors, (color) => ({ color })),
  grounds: styleTable(colors, (backgroundColor) => ({ backgroundColor })),
  edges: styleTable(colors, (borderColor) => ({ borderColor })),
});

const paints: Partial<Record<keyof typeof palettes, ReturnType<typeof paintsOf>>> = {};
const paintsFor = (scheme: keyof typeof palettes) => (paints[scheme] ??= paintsOf(palettes[scheme]));

/** The theme's colours as styles. */
export const usePaints = () => paintsFor(useScheme());
