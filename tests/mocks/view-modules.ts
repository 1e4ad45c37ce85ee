// Libraries that render or measure native views. A string stands for a host component, which retains its props.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
// expo-router/testing-library installs this mock, which lacks APIs that the real module provides under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');
jest.mock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));

jest.mock('react-native-view-shot', () => ({
  __esModule: true,
  default: 'ViewShot',
  captureRef: jest.fn(async () => 'file:///cache/capture.png'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// FlashList renders no row without measurements. Its own jestSetup.js depends on an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The Android picker reads its view manager's commands on mount, and Jest's UIManager has no config for it.
jest.mock('@react-native-picker/picker', () => {
  const { UIManager } = jest.requireActual('react-native');
  const getDefaultConfig = UIManager.getViewManagerConfig;
  UIManager.getViewManagerConfig = (name: string) =>
    /^RNCAndroid.+Picker$/.test(name) ? { Commands: {} } : getDefaultConfig(name);
  return jest.requireActual('@react-native-picker/picker');
});
