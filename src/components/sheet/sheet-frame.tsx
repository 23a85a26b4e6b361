import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrameContext, type FrameState } from './frame-context';
import { Overlay } from './overlay';
import { SheetInput, SheetPanel } from './sheet-panel';
import { usePaints } from '../paint';
import { Column } from '../stack';
import { column } from '../theme';

export function SheetFrame({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { grounds } = usePaints();
  const [{ title, dirty }, describe] = useState<FrameState>({ title: '', dirty: false });
  const frame = useMemo(() => ({ describe, Input: SheetInput }), []);
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        testID="sheet-backdrop"
        style={[StyleSheet.absoluteFill, grounds.scrim]}
        onStartShouldSetResponder={() => !dirty}
        onResponderRelease={onClose}
      />
      <Column style={styles.column}>
        <SheetPanel draggable={!dirty} onClose={onClose}>
          <FrameContext value={frame}>{children}</FrameContext>
        </SheetPanel>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { ...column, flex: 1, position: 'relative', pointerEvents: 'box-none' },
});
