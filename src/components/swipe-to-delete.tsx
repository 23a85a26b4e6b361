import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Icon } from './icon';
import { space, useColors } from './theme';
import { IgnorePresses } from './touchable';

/** How far a finger moves before it is a swipe, and before letting go deletes. */
const STARTS_AT = 12;
const DELETES_AT = 96;

/** A shortcut only: the same delete must also have a visible button. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const colors = useColors();
  const [offset] = useState(() => new Animated.Value(0));
  const start = useRef({ x: 0, y: 0 });
  const [swiping, setSwiping] = useState(false);
  const leftwards = ({ nativeEvent }: GestureResponderEvent) => start.current.x - nativeEvent.pageX;

  function springBack() {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver }).start(() => setSwiping(false));
  }

  return (
    <View
      style={verticalScrollOnly}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        leftwards(event) > STARTS_AT + Math.abs(event.nativeEvent.pageY - start.current.y)
      }
      onResponderGrant={() => setSwiping(true)}
      onResponderMove={(event) => offset.setValue(Math.min(0, -leftwards(event)))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={springBack}
      onResponderRelease={(event) => {
        if (leftwards(event) >= DELETES_AT) onDelete();
        springBack();
      }}
    >
      {swiping && (
        <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colors.negativeGround }]}>
          <Icon glyph={Trash} color="negative" />
        </View>
      )}
      <Animated.View style={{ backgroundColor: colors.card, transform: [{ translateX: offset }] }}>
        {/* In a browser, the release that ends a swipe is also a click on the row. */}
        <IgnorePresses value={swiping}>{children}</IgnorePresses>
      </Animated.View>
    </View>
  );
}

/** A browser would otherwise take a sideways drag for itself. */
const verticalScrollOnly = Platform.select({
  web: { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle,
});

const styles = StyleSheet.create({
  behind: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xxl },
});
