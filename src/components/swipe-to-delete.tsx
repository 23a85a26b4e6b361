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
import { Column } from './stack';
import { space } from './theme';
import { IgnorePresses } from './touchable';

/** How far a finger moves before it is a swipe, and before letting go deletes. */
const STARTS_AT = 12;
const DELETES_AT = 96;

/** A shortcut only: the same delete must also have a visible button. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const [offset, setOffset] = useState(0);
  const start = useRef({ x: 0, y: 0 });
  const [swiping, setSwiping] = useState(false);
  const leftwards = ({ nativeEvent }: GestureResponderEvent) => start.current.x - nativeEvent.pageX;

  function springBack() {
    // An Animated.View in every row would slow the whole list down.
    const sliding = new Animated.Value(offset);
    sliding.addListener(({ value }) => setOffset(value));
    Animated.timing(sliding, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
      setSwiping(false),
    );
  }

  return (
    <View
      style={styles.verticalScrollOnly}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        leftwards(event) > STARTS_AT + Math.abs(event.nativeEvent.pageY - start.current.y)
      }
      onResponderGrant={() => setSwiping(true)}
      onResponderMove={(event) => setOffset(Math.min(0, -leftwards(event)))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={springBack}
      onResponderRelease={(event) => {
        if (leftwards(event) >= DELETES_AT) onDelete();
        springBack();
      }}
    >
      {swiping && (
        <Column ground="negativeGround" style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon glyph={Trash} color="negative" />
        </Column>
      )}
      <Column ground="card" style={swiping && { transform: [{ translateX: offset }] }}>
        {/* In a browser, the release that ends a swipe is also a click on the row. */}
        <IgnorePresses value={swiping}>{children}</IgnorePresses>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a sideways drag for itself.
  verticalScrollOnly: Platform.select({
    web: { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle,
    default: {},
  }),
  behind: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xxl },
});
