const IGNORED_DIRECTORIES = ['/dist/', '/.dev-data/'];

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
];

function createProject(displayName, testPatterns) {
  return {
    displayName,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    modulePathIgnorePatterns: IGNORED_DIRECTORIES.map(
      (path) => `<rootDir>/(?!node_modules).*${path}`,
    ),
  };
}

function createNodeProject(displayName, testPatterns) {
  return {
    ...createProject(displayName, testPatterns),
    testEnvironment: 'node',
    transform: { '\\.tsx?$': '<rootDir>/test/support/esbuildTransformer.js' },
  };
}

function createNativeProject(displayName, platform, testPatterns) {
  return {
    ...createProject(displayName, testPatterns),
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/native/environment.js',
    resolver: '<rootDir>/test/support/native/resolver.js',
    setupFiles: ['<rootDir>/test/support/native/setUpMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/setUpTests.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

function withListenerRetries(project) {
  const setupFiles = project.setupFilesAfterEnv ?? [];
  return {
    ...project,
    setupFilesAfterEnv: [...setupFiles, '<rootDir>/test/support/retryListenerTests.js'],
  };
}

module.exports = { createNativeProject, createNodeProject, withListenerRetries };
