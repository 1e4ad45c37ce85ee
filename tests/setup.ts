import 'react-native-gesture-handler/jestSetup';

import '@/tests/mocks/device-modules';
import '@/tests/mocks/view-modules';

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;
