import { type AccessibilityProps, StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable } from './touchable';

interface Props extends AccessibilityProps {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  trailing?: Glyph;
}

export function Chip({ label, chosen, trailing, ...rest }: Props) {
  const colors = useColors();
  const ink = chosen ? 'accent' : 'text';
  const ground = chosen
    ? { backgroundColor: colors.softAccent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Touchable style={[styles.chip, ground]} {...rest}>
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
