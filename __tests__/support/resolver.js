const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro loads Gesture Handler from its `react-native` field. Its precompiled `main` build has no worklets.
function selectEntryPoint(manifest) {
  // The manifest of its `ReanimatedSwipeable` subpath has no name.
  const isGestureHandler =
    manifest.name === 'react-native-gesture-handler' ||
    manifest['react-native'] === '../src/components/ReanimatedSwipeable/';
  return isGestureHandler
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

/** Combines the resolvers that React Native and Worklets publish; Jest accepts only one. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: selectEntryPoint,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
