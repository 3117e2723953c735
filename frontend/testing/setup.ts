import 'react-native-gesture-handler/jestSetup';
import './mocks/device';
import './mocks/storage';
import './mocks/screen';
import './mocks/log';

// React records a stack for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 20;
