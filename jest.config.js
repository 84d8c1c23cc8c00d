module.exports = {
  preset: 'jest-expo/node',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!(d3-array|internmap|expo|jest-expo)/)'],
};
