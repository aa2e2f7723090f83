const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const NODE_PACKAGES =
  /(^|node_modules\/)(@?firebase|@?google|@grpc|@?protobufjs|gaxios|teeny-request)/;

/** Resolves Firebase to its Node build, which reaches the emulators without a native runtime. */
module.exports = function resolveModule(request, options) {
  if (NODE_PACKAGES.test(request) || NODE_PACKAGES.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  if (`${request} ${options.basedir}`.includes('react-native-worklets')) {
    return resolveWorklets(request, options);
  }
  return resolveReactNative(request, options);
};
