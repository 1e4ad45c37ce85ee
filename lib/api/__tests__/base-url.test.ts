import { resolveApiOrigin } from '@/lib/api/base-url';

const RELEASE = { configuredUrl: undefined, isDevelopment: false, pageOrigin: undefined, hostUri: undefined };
const DEVELOPMENT = { ...RELEASE, isDevelopment: true };

it('a phone in development calls port 8000 on the host of its bundle', () => {
  expect(resolveApiOrigin({ ...DEVELOPMENT, hostUri: '192.0.2.7:8081' })).toBe('http://192.0.2.7:8000');
});

it('a browser in development calls port 8000 on the host of its page', () => {
  expect(resolveApiOrigin({ ...DEVELOPMENT, pageOrigin: 'http://localhost:8081' })).toBe('http://localhost:8000');
});

it('the configured URL takes precedence in development', () => {
  expect(resolveApiOrigin({ ...DEVELOPMENT, configuredUrl: 'http://localhost:9000/' })).toBe('http://localhost:9000');
});

it('the exported web build calls its own origin', () => {
  const environment = { ...RELEASE, pageOrigin: 'https://a.example.com', configuredUrl: 'https://b.example.com' };

  expect(resolveApiOrigin(environment)).toBe('https://a.example.com');
});

it('a phone release build calls the configured https URL', () => {
  expect(resolveApiOrigin({ ...RELEASE, configuredUrl: 'https://a.example.com' })).toBe('https://a.example.com');
});

it.each(['http://a.example.com', undefined])('a phone release build refuses the URL %s', (configuredUrl) => {
  expect(() => resolveApiOrigin({ ...RELEASE, configuredUrl })).toThrow('EXPO_PUBLIC_API_URL');
});
