import { View } from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The drop-down opens only after it has been measured.
beforeEach(() => View.prototype.measureInWindow.mockImplementation((report) => report(16, 100, 358, 48)));
