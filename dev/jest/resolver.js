const { resolver: reactNativeResolverPath } = require('@react-native/jest-preset');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

const resolveReactNative = require(reactNativeResolverPath);

// Jest accepts one resolver, and both libraries need their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
