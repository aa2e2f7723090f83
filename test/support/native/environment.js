const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NETWORK_GLOBALS = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'AbortController',
  'AbortSignal',
];

/** Saves Node's network globals, which Expo's setup replaces with stubs that reach no server. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetworkGlobals = Object.fromEntries(
      NETWORK_GLOBALS.map((name) => [name, this.global[name]]),
    );
  }
};
