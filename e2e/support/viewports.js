/** One window size for each Editor layout. */
export const VIEWPORTS = {
  tabletLandscape: { width: 1194, height: 834 },
  smallTablet: { width: 1024, height: 600 },
  tabletPortrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
};
