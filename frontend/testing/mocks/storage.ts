jest.mock('@react-native-async-storage/async-storage', () => require('../phone-storage').phoneStorage);

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes) }));

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

// No test reaches a network unless it supplies its own fetch.
global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
