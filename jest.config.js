const onNode = (name) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
});

const onPhone = (platform) => ({
  displayName: platform,
  rootDir: 'frontend',
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^react-native-gesture-handler$': '<rootDir>/../node_modules/react-native-gesture-handler/src',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|standard-navigation|@shopify/flash-list|@rnmapbox)/)',
  ],
});

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [onNode('domain'), onNode('backend'), onPhone('ios'), onPhone('android')],
};
