import { trigger } from 'react-native-haptic-feedback';

/** The device's haptics: `playTick()` gives the light tick of a selection change. */
export function createDeviceHaptics() {
  return { playTick: () => trigger('selection') };
}
