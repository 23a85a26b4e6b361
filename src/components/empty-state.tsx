import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export function EmptyState({ glyph, text, children }: { glyph: Glyph; text: string; children?: ReactNode }) {
  const backgroundColor = useColors().softAccent;
  return (
    <Card>
      <View style={{ backgroundColor, alignSelf: 'center', borderRadius: radius.round, padding: space.l }}>
        <Icon glyph={glyph} color="accent" size={26} />
      </View>
      <Text center>{text}</Text>
      {children}
    </Card>
  );
}
