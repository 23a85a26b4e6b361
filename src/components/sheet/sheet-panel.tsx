import BottomSheet, { BottomSheetTextInput, BottomSheetView } from '@gorhom/bottom-sheet';
import { StyleSheet, type TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Handle, type PanelProps, usePanelStyle } from './panel-parts';

/** It tells the sheet to rise with the keyboard. */
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

const SLIDE = { duration: 180 };

/**
 * By default the library's sheet is one accessible element, and its handle and background announce
 * themselves as sliders. Gestures inside a Modal need a root view of their own on Android.
 */
export function SheetPanel({ draggable, onClose, children }: PanelProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        topInset={useSafeAreaInsets().top}
        enablePanDownToClose={draggable}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backgroundComponent={null}
        handleComponent={Handle}
        style={usePanelStyle()}
        onClose={onClose}
      >
        <BottomSheetView>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, pointerEvents: 'box-none' } });
