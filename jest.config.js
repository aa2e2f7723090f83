const {
  createNativeProject,
  createNodeProject,
  withListenerRetries,
} = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 60_000,
  projects: [
    // A unit test beside its source: `.test.ts` runs on Node, `.test.tsx` on React Native.
    createNodeProject('node', ['{src,packages,functions,dev,scripts}/**/*.test.ts']),
    createNativeProject('native', 'ios', ['src/**/*.test.tsx']),
    // These need the emulators.
    createNodeProject('rules', ['test/rules/**/*.test.ts']),
    createNodeProject('functions', ['test/functions/**/*.test.ts']),
    withListenerRetries(createNodeProject('sync', ['test/sync/**/*.test.ts'])),
    ...['ios', 'android'].map((platform) =>
      withListenerRetries(
        createNativeProject(`acceptance-${platform}`, platform, ['test/acceptance/**/*.test.tsx']),
      ),
    ),
  ],
};
