import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `flush` when the app leaves the foreground, where timers stop, and when it returns. */
export function useFlushOnAppStateChange(flush) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => flush());
    return () => subscription.remove();
  }, [flush]);
}
