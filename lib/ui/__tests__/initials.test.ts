import { getInitials } from '@/lib/ui/initials';

it.each([
  ['Priya Nair', 'PN'],
  [' ana  maría ruiz ', 'AR'],
  ['Tom', 'T'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
