import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { COLOR_SCHEMES } from '../theme/colorSchemes';
import { useDependencies } from './DependenciesContext';
import { useSettings } from './SettingsContext';
import { createRequiredContext } from './createRequiredContext';

const [PaletteContext, usePalette] =
  createRequiredContext('AppearanceProvider');

export { usePalette };

/** Provides the palette for the appearance setting: 'system', 'light' or 'dark'. */
export function AppearanceProvider({ children }) {
  const { appearance } = useSettings().settings;
  const { systemAppearance } = useDependencies();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;

  useEffect(() => {
    systemAppearance?.applyAppearance(appearance);
  }, [systemAppearance, appearance]);

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
