import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../context/createRequiredContext';

/** Holds `[overlayIds, setOverlayIds]`, with the topmost overlay last. */
const [OverlayStackContext, useOverlayStack] =
  createRequiredContext('OverlayHost');

/** Draws every `Overlay` above `children`. Screen readers reach only the topmost layer. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <OverlayStackContext value={[overlayIds, setOverlayIds]}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={overlayIds.length > 0}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

/**
 * A full-window layer at the app root, for sheets, dialogs and menus. It replaces the native Modal,
 * which covers toasts, and which freezes iOS when one opens while another closes.
 */
export function Overlay({ label, children }) {
  const id = useId();
  const [overlayIds, setOverlayIds] = useOverlayStack();
  const isTopmost = overlayIds.at(-1) === id;

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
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
