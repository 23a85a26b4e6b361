import { createContext, use, useId } from 'react';
import { StyleSheet } from 'react-native';

import { isStrayTap } from './double-tap';
import { drawButton } from './host/host';
import type { ButtonProps } from './host/host-props';
import { type Painted, usePaints } from './paint';
import { TARGET } from './theme';

type Props = Omit<ButtonProps, 'onPress'> & Painted & { onPress: () => void };

/** True around content that is being dragged. */
export const IgnorePresses = createContext(false);

/** Anything that can be tapped: large enough for a thumb, and shows that it is pressed. */
export function Touchable({ style, ground, edge, role = 'button', onPress, ...rest }: Props) {
  const ignored = use(IgnorePresses);
  const id = useId();
  const { grounds, edges } = usePaints();
  return drawButton({
    role,
    onPress: (spot) => ignored || isStrayTap(id, spot) || onPress(),
    style: [styles.target, ground && grounds[ground], edge && edges[edge], style],
    ...rest,
  });
}

const styles = StyleSheet.create({ target: { minHeight: TARGET, minWidth: TARGET } });
