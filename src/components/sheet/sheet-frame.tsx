import BottomSheet, { BottomSheetTextInput, BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useState } from 'react';
import { Modal, Platform, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, radius, space, useColors } from '../theme';
import { FrameContext, type FrameState } from './frame-context';

/** The library's input tells the sheet to rise with the keyboard, but throws on the web. */
const Input = Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput);
const SLIDE = { duration: 180 };

/** The library's handle and background announce themselves as sliders; the sheet has a Close button. */
function Handle() {
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: useColors().outline }]} />
    </View>
  );
}

/** The library's sheet is not modal, so it sits in a Modal, which traps focus and gives it back. */
export function SheetFrame({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [{ title, dirty }, describe] = useState<FrameState>({ title: '', dirty: false });
  const frame = useMemo(() => ({ describe, Input }), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <View
          testID="sheet-backdrop"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !dirty}
          onResponderRelease={onClose}
        />
        <View style={[styles.fill, styles.column]}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            topInset={top}
            enablePanDownToClose={!dirty}
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            backgroundComponent={null}
            handleComponent={Handle}
            style={[styles.sheet, { backgroundColor: colors.background }]}
            onClose={onClose}
          >
            <BottomSheetView>
              <FrameContext value={frame}>{children}</FrameContext>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  column: { ...column, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: space.xs },
  handle: { width: 40, height: 5, borderRadius: radius.round, opacity: 0.5 },
});
