// These packages publish ES modules, Flow or JSX.
const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { [String.raw`\.mjs$`]: 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first test of a file also compiles the modules that it renders.
  testTimeout: 60_000,
};
