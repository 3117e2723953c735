import { configure } from '@testing-library/react-native';
import { View } from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The drop-down opens only after it has been measured.
beforeEach(() => View.prototype.measureInWindow.mockImplementation((report) => report(16, 100, 358, 48)));

// A screen's modules are compiled when it first renders, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 30_000 });
