import { useEffect, useLayoutEffect, useRef } from 'react';

import type { OverlayProps } from './panel-parts';
import { useBrowserBack } from '../host/browser-exits';
import { useFocusReturn } from '../host/focus-scope.web';

const CONTROLS = 'button:enabled, input, textarea';

/**
 * react-native-web's Modal stays invisible for its first frames, and a modal <dialog> has the browser
 * style the whole page again.
 */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const dialog = useRef<HTMLDivElement>(null);
  useBrowserBack(onClose);

  function enter(end: 0 | -1) {
    [...(dialog.current?.querySelectorAll<HTMLElement>(CONTROLS) ?? [])]
      .at(end)
      ?.focus({ preventScroll: end === 0 });
  }

  // Also when one sheet has taken the place of another.
  useLayoutEffect(() => {
    if (!dialog.current?.contains(document.activeElement)) enter(0);
  });

  useEffect(() => {
    const closeOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && onClose();
    const keepFocus = () => dialog.current?.contains(document.activeElement) || enter(0);
    addEventListener('keyup', closeOnEscape);
    addEventListener('focusin', keepFocus);
    return () => {
      removeEventListener('keyup', closeOnEscape);
      removeEventListener('focusin', keepFocus);
    };
  }, [onClose]);
  // After the effect above, which would take the focus back.
  useFocusReturn();

  return (
    <>
      <div role="none" tabIndex={0} onFocus={() => enter(-1)} />
      <div ref={dialog} role="dialog" aria-modal aria-label={label} className="box overlay">
        {children}
      </div>
      <div role="none" tabIndex={0} onFocus={() => enter(0)} />
    </>
  );
}
