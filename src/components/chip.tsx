import { StyleSheet } from 'react-native';

import type { Spoken } from './host/host-props';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable } from './touchable';

interface Props extends Spoken {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  trailing?: Glyph;
}

export function Chip({ label, chosen, trailing, ...rest }: Props) {
  const ink = chosen ? 'accent' : 'text';
  return (
    <Touchable
      ground={chosen ? 'softAccent' : 'card'}
      edge={chosen ? 'accent' : 'line'}
      style={styles.chip}
      {...rest}
    >
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
      {trailing && <Icon glyph={trailing} color={ink} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.m,
  },
  label: { flexShrink: 1 },
});
