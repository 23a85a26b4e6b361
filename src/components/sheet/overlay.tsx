import { Modal } from 'react-native';

import type { OverlayProps } from './panel-parts';

/** Covers the app. It traps focus, for the keyboard and for screen readers, and gives it back. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
