const baseConfig = require('../support/baseConfig');
const { VIEWPORTS } = require('../support/viewports');

module.exports = {
  ...baseConfig,
  testMatch: '*.screens.js',
  projects: Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${viewportName}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
};
