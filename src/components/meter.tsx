import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, useColors } from './theme';

/** A share drawn as a bar. It is decoration: the words beside it give the figures. */
export function Meter({ share, color = 'accent' }: { share: number; color?: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.well }]}>
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${Math.min(1, share) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
