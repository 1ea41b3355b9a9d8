import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/**
 * Shows a toast and announces it to screen readers.
 * @param {{ tone: 'success' | 'warning' | 'error' | 'accent', title: string, message?: string }} toast
 */
export function showToast({ tone, title, message }) {
  Toast.show({ type: 'themed', text1: title, text2: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}
