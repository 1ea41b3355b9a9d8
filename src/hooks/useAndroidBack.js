import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** Handles Android Back with `onBack` while mounted. The last caller to mount takes precedence. */
export function useAndroidBack(onBack) {
  const handleBack = useStableCallback(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBack,
    );
    return () => subscription.remove();
  }, [handleBack]);
}
