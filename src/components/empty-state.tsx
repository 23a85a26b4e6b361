import type { ReactNode } from 'react';

import { Card } from './card';
import { type Glyph, Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { radius, space } from './theme';

export function EmptyState({ glyph, text, children }: { glyph: Glyph; text: string; children?: ReactNode }) {
  return (
    <Card>
      <Column
        ground="softAccent"
        style={{ alignSelf: 'center', borderRadius: radius.round, padding: space.l }}
      >
        <Icon glyph={glyph} color="accent" size={26} />
      </Column>
      <Text center>{text}</Text>
      {children}
    </Card>
  );
}
