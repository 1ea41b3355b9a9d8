import { useMemo } from 'react';
import { usePalette } from '../context/AppearanceContext';

/** The result of `buildStyles(palette)`, rebuilt when the palette changes. */
export function useStyles(buildStyles) {
  const palette = usePalette();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}
