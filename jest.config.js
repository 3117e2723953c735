const { availableParallelism } = require('node:os');

const compiledFor = (platform) => ({
  transform: { '\\.[jt]sx?$': [require.resolve('./scripts/testing/jest-transform'), { platform }] },
  // Looking up a global in Jest's sandbox is a call into native code. These are bound once for each module instead.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object'],
});

const onNode = (name) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['**/*.test.ts'],
  ...compiledFor(),
});

const onPhone = (platform) => ({
  displayName: platform,
  rootDir: 'frontend',
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  ...compiledFor(platform),
  resolver: require.resolve('./scripts/testing/jest-resolver'),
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
  // By default Jest keeps a core for its main process, which only waits.
  maxWorkers: Math.min(availableParallelism(), 8),
  testSequencer: require.resolve('./scripts/testing/jest-sequencer'),
  workerIdleMemoryLimit: '2GB',
  projects: [onNode('domain'), onNode('backend'), onPhone('ios'), onPhone('android')],
};
