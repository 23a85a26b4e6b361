import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radius, space, useColors } from './theme';
import { Touchable } from './touchable';

export interface Choices<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: Choices<Value>) {
  const colors = useColors();
  // Equal shares, until large text needs more and the segments wrap.
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.well }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth, borderColor: colors.well },
              chosen && { backgroundColor: colors.card },
            ]}
          >
            <Text variant={chosen ? 'label' : 'small'} color={chosen ? 'text' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.m },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.m,
    paddingHorizontal: space.xs,
  },
});
