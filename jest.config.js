const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'immer',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

const sharedOptions = {
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/.output'],
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

const createNodeProject = (displayName, testMatch, options = {}) => ({
  ...sharedOptions,
  displayName,
  testMatch,
  testEnvironment: 'node',
  ...options,
});

const createPhoneProject = (platform, testMatch) => ({
  ...sharedOptions,
  displayName: platform,
  testMatch,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
});

const BOTH_PLATFORM_TESTS = [
  '<rootDir>/test/acceptance/**/*.test.tsx',
  '<rootDir>/test/platforms/**/*.test.tsx',
];

module.exports = {
  testTimeout: 60_000,
  // Many tests wait on sockets or a browser, so no core is kept free.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,wear,dev,scripts}/**/*.test.ts',
      '<rootDir>/test/integration/**/*.test.ts',
    ]),
    createPhoneProject('ios', [
      '<rootDir>/{src,wear}/**/*.test.tsx',
      ...BOTH_PLATFORM_TESTS,
    ]),
    createPhoneProject('android', BOTH_PLATFORM_TESTS),
    createNodeProject('server', ['<rootDir>/backend/**/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts'], {
      globalSetup: '<rootDir>/test/browser/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/globalTeardown.js',
    }),
  ],
};
