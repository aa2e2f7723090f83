const { createNativeProject, createNodeProject } = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 60_000,
  projects: [
    // A unit test beside its source: `.test.ts` runs on Node, `.test.tsx` on React Native.
    createNodeProject('node', ['{src,packages,functions,dev,scripts}/**/*.test.ts']),
    createNativeProject('native', 'ios', ['src/**/*.test.tsx']),
    // These need the emulators.
    createNodeProject('rules', ['test/rules/**/*.test.ts']),
    createNodeProject('functions', ['test/functions/**/*.test.ts']),
    createNodeProject('sync', ['test/sync/**/*.test.ts']),
    createNativeProject('acceptance-ios', 'ios', ['test/acceptance/**/*.test.tsx']),
    createNativeProject('acceptance-android', 'android', ['test/acceptance/**/*.test.tsx']),
  ],
};
