import 'react-native-gesture-handler/jestSetup';

import '@/tests/mocks/device-modules';
import '@/tests/mocks/view-modules';
