const ESM_PACKAGE_PATTERNS = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  'color',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setupScreenTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PATTERNS.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!temporal-)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
