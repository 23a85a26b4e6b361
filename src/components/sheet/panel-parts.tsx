import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useColors } from '../theme';

export interface PanelProps {
  /** Whether pulling the handle down closes it. */
  draggable: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function usePanelStyle() {
  return [styles.panel, { backgroundColor: useColors().background }];
}

export function Handle() {
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: useColors().outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: space.xs },
  handle: { width: 40, height: 5, borderRadius: radius.round, opacity: 0.5 },
});
