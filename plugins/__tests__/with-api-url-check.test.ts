import withApiUrlCheck from '@/plugins/with-api-url-check';

const TRANSFORM_OPTIONS = { transform: {} };

function startBundle({ apiUrl = 'http://formlane.test', command = 'export:embed', platform = 'ios', dev = false }) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  const { transformer } = withApiUrlCheck({ transformer: { getTransformOptions: async () => TRANSFORM_OPTIONS } });
  return transformer.getTransformOptions([], { platform, dev });
}

it.each([
  ['an iOS build with an http URL', { platform: 'ios' }],
  ['an Android build with an http URL', { platform: 'android' }],
  ['an export with an http URL', { command: 'export' }],
  ['a build without a URL', { apiUrl: '' }],
])('refuses %s', async (_, options) => {
  await expect(startBundle(options)).rejects.toThrow('EXPO_PUBLIC_API_URL');
});

it.each([
  ['a build with an https URL', { apiUrl: 'https://formlane.test' }],
  ['a development bundle', { dev: true }],
  ['the web build', { platform: 'web' }],
  ['an export without a URL', { apiUrl: '', command: 'export' }],
])('accepts %s', async (_, options) => {
  expect(await startBundle(options)).toBe(TRANSFORM_OPTIONS);
});
