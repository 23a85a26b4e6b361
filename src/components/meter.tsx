import { StyleSheet } from 'react-native';

import { Column } from './stack';
import { type ColorName, radius } from './theme';

/** A share drawn as a bar. It is decoration: the words beside it give the figures. */
export function Meter({ share, color = 'accent' }: { share: number; color?: ColorName }) {
  return (
    <Column aria-hidden ground="well" style={styles.bar}>
      <Column ground={color} style={[styles.bar, { width: `${Math.min(1, share) * 100}%` }]} />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
