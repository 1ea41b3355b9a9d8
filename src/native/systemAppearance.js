import { Appearance } from 'react-native';

/** Makes the keyboard, the share sheet and the navigation bar follow the appearance setting. */
export function createDeviceSystemAppearance() {
  return {
    applyAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
