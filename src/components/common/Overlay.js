import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../context/createRequiredContext';

const [OverlayCountContext, useOverlayCountSetter] =
  createRequiredContext('OverlayHost');

/** Draws every `Overlay` above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={overlayCount > 0}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/**
 * A full-window layer at the app root, for sheets, dialogs and menus. It replaces the native Modal,
 * which covers toasts, and which freezes iOS when one opens while another closes.
 */
export function Overlay({ label, children }) {
  const id = useId();
  const setOverlayCount = useOverlayCountSetter();

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-modal
        aria-label={label}
        style={styles.layer}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { inset: 0, overflow: 'hidden', position: 'absolute' },
});
