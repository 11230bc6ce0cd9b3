/** Packages that ship only as untranspiled modules. */
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@tamagui',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

module.exports = {
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
  })),
  reporters: ['default', ['jest-junit', { outputDirectory: '../../test-results' }]],
  testTimeout: 120_000,
};
