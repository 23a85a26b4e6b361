import { createContext, use } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** True around content that is being dragged. */
export const IgnorePresses = createContext(false);

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = 'button', onPress, ...rest }: Props) {
  const ignored = use(IgnorePresses);
  // react-native-web presses only buttons on the space bar.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={() => ignored || onPress()}
      style={({ pressed }) => [styles.target, (pressed || rest.disabled) && styles.dimmed, style]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  dimmed: { opacity: 0.6 },
});
