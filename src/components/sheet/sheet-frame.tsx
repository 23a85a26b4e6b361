import { type ReactNode, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrameContext, type FrameState } from './frame-context';
import { Overlay } from './overlay';
import { SheetInput, SheetPanel } from './sheet-panel';
import { isStrayTap } from '../double-tap';
import { Notice } from '../notice';
import { usePaints } from '../paint';
import { Column } from '../stack';
import { column, space } from '../theme';

/** Escape and Back are easily pressed by mistake, so with typed text they work the second time. */
export function SheetFrame({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const { grounds } = usePaints();
  const [state, describe] = useState<FrameState>({ title: '', dirty: false });
  const [warnedOf, warn] = useState<FrameState | null>(null);
  const { title, dirty } = state;
  const isWarned = warnedOf === state;
  const frame = useMemo(() => ({ describe, Input: SheetInput }), []);
  return (
    <Overlay label={title} onClose={dirty && !isWarned ? () => warn(state) : onClose}>
      <View
        testID="sheet-backdrop"
        style={[StyleSheet.absoluteFill, grounds.scrim]}
        onStartShouldSetResponder={() => !dirty}
        onResponderRelease={(event?: GestureResponderEvent) =>
          isStrayTap('backdrop', event?.nativeEvent) || onClose()
        }
      />
      <Column style={styles.column}>
        <SheetPanel draggable={!dirty} onClose={onClose}>
          <FrameContext value={frame}>{children}</FrameContext>
        </SheetPanel>
        {isWarned && (
          <Column style={[styles.warning, { top: top + space.s }]}>
            <Notice tone="error" text="What you entered is not saved. Press again to discard it." />
          </Column>
        )}
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { ...column, flex: 1, position: 'relative', pointerEvents: 'box-none' },
  warning: { position: 'absolute', left: space.l, right: space.l, pointerEvents: 'none' },
});
