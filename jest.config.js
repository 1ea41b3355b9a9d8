/** Packages that publish ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.flac$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // The first render of the app transforms React Native on a cold cache.
  testTimeout: 180000,
};
