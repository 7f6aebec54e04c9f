const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  '@hookform',
  '@standard-schema',
  'react-redux',
  'standard-navigation',
  'immer',
  'uuid',
  'make-plural',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
