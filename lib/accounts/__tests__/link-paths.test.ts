import { getDeferredPath, isAppPath } from '@/lib/accounts/link-paths';

it.each([
  ['bp://record/w/r', '/record/w/r'],
  ['bp:///settings', '/settings'],
  ['exp://192.0.2.7:8081/--/record/w/r', '/record/w/r'],
  ['https://formlane.example.com/security?tab=members', '/security?tab=members'],
  ['https://formlane.example.com//other.example.com', '/other.example.com'],
])('%s is deferred as %s', (url, expectedPath) => {
  expect(getDeferredPath(url)).toBe(expectedPath);
});

it.each([
  null,
  'bp://',
  'exp://192.0.2.7:8081',
  'mailto:maya@example.com',
  'https://formlane.example.com/',
  'https://formlane.example.com/sign-in/email',
  'https://formlane.example.com/reset-password?email=',
])('%s is not deferred', (url) => {
  expect(getDeferredPath(url)).toBeNull();
});

it.each(['https://example.com', '//example.com', '/\\example.com', undefined])('%s is not an app path', (value) => {
  expect(isAppPath(value)).toBe(false);
});
