// These packages publish ES modules or JSX, which Jest can only load after Babel.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@notifee',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'firebase',
  '@firebase',
  'pretendard',
];

const sharedOptions = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};

function createNodeProject(name) {
  return {
    ...sharedOptions,
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.js`],
    transform: { '\\.m?js$': 'babel-jest' },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{screens,adapters}/**/*.test.js'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/limitStackTraces.js',
      '<rootDir>/__tests__/support/mockNativeModules.js',
    ],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('emulator'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
