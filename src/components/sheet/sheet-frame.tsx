import { type ReactNode, useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { FrameContext, type FrameState } from './frame-context';
import { SheetInput, SheetPanel } from './sheet-panel';
import { column, useColors } from '../theme';

/** The Modal traps focus, for the keyboard and for screen readers, and gives it back. */
export function SheetFrame({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const colors = useColors();
  const [{ title, dirty }, describe] = useState<FrameState>({ title: '', dirty: false });
  const frame = useMemo(() => ({ describe, Input: SheetInput }), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        testID="sheet-backdrop"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => !dirty}
        onResponderRelease={onClose}
      />
      <View style={styles.column}>
        <SheetPanel draggable={!dirty} onClose={onClose}>
          <FrameContext value={frame}>{children}</FrameContext>
        </SheetPanel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ column: { ...column, flex: 1, pointerEvents: 'box-none' } });
