// Expo's own fetch needs a native module. This keeps Node's, which msw intercepts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'UTC';

/** Packages that publish untranspiled source or only ES modules. Each entry is a name prefix. */
const TRANSPILED_PACKAGES = [
  '@bugsnag',
  '@expo',
  '@formatjs',
  '@gorhom',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'color',
  'd3-',
  'expo',
  'internmap',
  'kdbush',
  'openapi-msw',
  'react-native',
  'rettime',
  'standard-navigation',
  'supercluster',
  'until-async',
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/lib/commonjs/.+\\.js$',
    ],
    // Reading a global is slow inside Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'Reflect'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  // A worker retains about 40 MB per test file, and Node's heap limit can be as low as 2 GB.
  workerIdleMemoryLimit: '1750MB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // A .test.ts file renders nothing, so one platform covers it.
    createProject('android', ['**/*.test.tsx']),
  ],
};
