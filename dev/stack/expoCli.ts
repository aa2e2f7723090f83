export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from going online, and from changing the project's files. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Turns off the download of the debugger's desktop shell and the Bonjour announcement.
  EXPO_UNSTABLE_HEADLESS: '1',
};
