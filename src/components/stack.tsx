import { StyleSheet } from 'react-native';

import { drawBox } from './host/host';
import type { BoxProps } from './host/host-props';
import { type Painted, usePaints } from './paint';
import { styleTable } from './style-table';
import { space } from './theme';

interface Props extends BoxProps, Painted {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

function useBox({ gap, grow, ground, edge, style, ...rest }: Props, layout?: BoxProps['style']) {
  const { grounds, edges } = usePaints();
  const paint = [ground && grounds[ground], edge && edges[edge]];
  return drawBox({ style: [gap && gaps[gap], grow && styles.grow, paint, layout, style], ...rest });
}

export function Column(props: Props) {
  return useBox(props);
}

export function Line({ wrap, spread, ...rest }: Props & { wrap?: boolean; spread?: boolean }) {
  return useBox({ gap: 'm', ...rest }, [styles.line, wrap && styles.wrap, spread && styles.spread]);
}

const gaps = styleTable(space, (gap) => ({ gap }));
const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
