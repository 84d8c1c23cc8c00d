const SHARED_CONFIG = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(d3-array|internmap|@?expo|jest-expo|@?react-native|@react-navigation|@shopify|standard-navigation))',
  ],
};

/** Renders with React Native's components for `platform`, which the browser tests replace with react-native-web. */
function createPlatformProject(platform) {
  return {
    ...SHARED_CONFIG,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js', '<rootDir>/test/support/nativeMocks.js'],
  };
}

module.exports = {
  projects: [
    {
      ...SHARED_CONFIG,
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/test/{core,services}/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
