const baseConfig = require('./e2e/support/baseConfig');

module.exports = { ...baseConfig, testDir: 'e2e', testMatch: '*.spec.js' };
