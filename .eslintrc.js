const NATIVE_LIBRARIES = [
  '@react-native-documents/picker',
  'react-native-audio-api',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-share',
];
const REACT_LIBRARIES = ['react', 'react-*', '@react-*/*', 'lucide-*'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];
const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'TextDecoder',
  'Worker',
  'crypto',
  'structuredClone',
];

/** Directories of `src/`, lowest first. A layer imports only from itself and lower layers. */
const LAYERS = [
  { directories: ['music'], isPure: true },
  {
    directories: ['counterpoint', 'explain', 'formats', 'notation', 'project'],
    isPure: true,
  },
  { directories: ['services'], isPure: true },
  { directories: ['context', 'hooks', 'theme'] },
  { directories: ['components'] },
  { directories: ['screens'] },
  { directories: ['navigation'] },
];

const TOOLING_PATTERN = {
  group: [
    '**/dev/**',
    '**/test/**',
    '**/e2e/**',
    '**/bench/**',
    'react-dom',
    'react-native-web',
  ],
  message: 'The release must not import development code.',
};
const NATIVE_PATTERN = {
  group: ['**/native/*', ...NATIVE_LIBRARIES],
  message: 'Only index.js imports src/native/. Use the injected dependency.',
};
const REACT_PATTERN = {
  group: REACT_LIBRARIES,
  message: 'Pure modules and services import no React or React Native.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayer({ directories, isPure }, layerIndex) {
  const upwardPatterns = LAYERS.slice(layerIndex + 1).map(higherLayer => ({
    group: higherLayer.directories.map(directory => `../**/${directory}/**`),
    message: `${directories.join(', ')} must not import a higher layer.`,
  }));
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [
      TOOLING_PATTERN,
      NATIVE_PATTERN,
      ...upwardPatterns,
      ...(isPure ? [REACT_PATTERN] : []),
    ],
  );
}

function restrictGlobals(names, message) {
  return names.map(name => ({ name, message }));
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['artifacts/', 'coverage/', '!.*.js'],
  env: { es2022: true },
  globals: { TextEncoder: 'readonly' },
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['src/**', 'App.js', './index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...restrictGlobals(NETWORK_GLOBALS, 'Discant has no network code.'),
          ...restrictGlobals(BROWSER_GLOBALS, 'A device has no DOM.'),
          ...restrictGlobals(
            GLOBALS_MISSING_ON_HERMES,
            'Hermes lacks this global.',
          ),
          ...restrictGlobals(
            ['global', 'globalThis'],
            'Name the global directly, so that lint can check it.',
          ),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: 'Hermes lacks toSorted.' },
          { property: 'groupBy', message: 'Hermes lacks groupBy.' },
        ],
      },
    },
    restrictImports(['src/**', 'App.js'], [TOOLING_PATTERN, NATIVE_PATTERN]),
    restrictImports(['src/native/**', './index.js'], [TOOLING_PATTERN]),
    ...LAYERS.map(restrictLayer),
    restrictImports(
      ['src/counterpoint/search/**'],
      [
        {
          group: ['*', '!.', '!./*'],
          message: 'search/ runs on the worker and imports only its own files.',
        },
      ],
    ),
    { files: ['dev/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    {
      files: ['dev/server/**', 'e2e/**', 'bench/**', 'scripts/**', 'test/**'],
      env: { node: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
