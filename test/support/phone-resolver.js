// Jest takes one resolver, and both React Native and Worklets bring their own.
const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, { extensions }) =>
      resolveReactNative(path, { ...options, extensions }),
  });
