// Device APIs with neutral defaults. Override one in a test with `jest.mocked(fn).mockResolvedValueOnce(...)`.

const mockGrantedPermission = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.' }];
  const calendars = [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
    getCalendars: jest.fn(() => calendars),
    useCalendars: jest.fn(() => calendars),
  };
});

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => valuesByKey.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void valuesByKey.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void valuesByKey.delete(key)),
  };
});

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [
    mockGrantedPermission,
    async () => mockGrantedPermission,
    async () => mockGrantedPermission,
  ]),
}));

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: jest.fn(async () => mockGrantedPermission),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => mockGrantedPermission),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: jest.fn((uri: string) => {
      const size = { width: 800, height: 600 };
      const image = { ...size, saveAsync: async () => ({ ...size, uri, base64: btoa(uri) }), release: jest.fn() };
      return { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
    }),
  },
}));

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => ({ id: 'asset-1' })) },
  requestPermissionsAsync: jest.fn(async () => mockGrantedPermission),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ''),
}));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-print', () => ({
  // The file cannot be read, as in Expo Go on Android.
  printToFileAsync: jest.fn(async ({ base64 }) => ({
    uri: 'file:///host/document.pdf',
    base64: base64 ? btoa('%PDF') : undefined,
    numberOfPages: 1,
  })),
}));
