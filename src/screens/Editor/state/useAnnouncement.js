import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTLE_DELAY_MS = 800;

/** Announces `text` to screen readers once it stops changing. `null` announces nothing. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text === null) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      SETTLE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [text]);
}
