const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/**
 * Reanimated's resolver, with gesture-handler loaded from its source, as Metro loads it. In its
 * CommonJS build the worklets plugin does not recognize the gesture callbacks.
 */
module.exports = function resolveModule(request, options) {
  if (!request.startsWith('react-native-gesture-handler')) {
    return resolveWithReanimated(request, options);
  }
  const packageFilter = manifest => ({
    ...manifest,
    main: manifest['react-native'] ?? manifest.main,
  });
  return resolveWithReanimated(request, { ...options, packageFilter });
};
