// Expo's own fetch needs a native module. This keeps Node's, which msw intercepts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that publish untranspiled source or only ES modules. Each entry is a name prefix. */
const TRANSPILED_PACKAGES = [
  '@bugsnag',
  '@expo',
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
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // A .test.ts file renders nothing, so one platform covers it.
    createProject('android', ['**/*.test.tsx']),
  ],
};
