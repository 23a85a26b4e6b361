import { StyleSheet, View, type ViewProps } from 'react-native';

import { styleTable } from './style-table';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...rest }: Props) {
  return <View style={[gap && gaps[gap], grow && styles.grow, style]} {...rest} />;
}

export function Line({
  gap = 'm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column gap={gap} style={[styles.line, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />
  );
}

const gaps = styleTable(space, (gap) => ({ gap }));
const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
