import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './icon';
import { useColors } from './theme';
import { IgnorePresses } from './touchable';

const WIDTH = 120;

/** A shortcut only: the same delete must also have a visible button. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const colors = useColors();
  const row = useRef<SwipeableMethods>(null);
  // In a browser, the release that ends a swipe would also be a click on the row.
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      rightThreshold={WIDTH * 0.75}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => {
        onDelete();
        row.current?.close();
      }}
      renderRightActions={() => (
        <View
          style={{
            width: WIDTH,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.negativeGround,
          }}
        >
          <Icon glyph={Trash} color="negative" />
        </View>
      )}
    >
      <IgnorePresses value={swiping}>{children}</IgnorePresses>
    </Swipeable>
  );
}
