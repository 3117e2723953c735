import 'react-native-gesture-handler/jestSetup';
import './mocks/device';
import './mocks/storage';
import './mocks/screen';
import './mocks/log';
