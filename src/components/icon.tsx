import type { LucideIcon } from 'lucide-react-native';

import { Column } from './stack';
import { type ColorName, useColors } from './theme';

/** Import each from `lucide-react-native/icons/…`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

/** Decoration only. The control around it carries the label. */
export function Icon({
  glyph: Shape,
  color = 'text',
  size = 22,
}: {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}) {
  return (
    <Column aria-hidden>
      <Shape color={useColors()[color]} size={size} strokeWidth={1.9} />
    </Column>
  );
}
