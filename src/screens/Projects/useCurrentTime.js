import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60000;

/** The time in milliseconds, updated every minute while the screen is focused. */
export function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(Date.now());
      const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', updateTime);
      updateTime();
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, []),
  );
  return now;
}
