const baseConfig = require('../support/baseConfig');
const { VIEWPORTS } = require('../support/viewports');

module.exports = {
  ...baseConfig,
  testMatch: '*.screens.js',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport },
  })),
};
