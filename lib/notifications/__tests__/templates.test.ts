import { insertPlaceholder, renderTemplate } from '@/lib/notifications/templates';

it('renders an unknown placeholder as empty', () => {
  expect(renderTemplate('{amount} [{unknown}]', (name) => (name === 'amount' ? '800' : undefined))).toBe('800 []');
});

it.each([
  ['', { start: 0, end: 0 }, '{amount}'],
  ['Pay', { start: 3, end: 3 }, 'Pay {amount}'],
  ['Pay this today', { start: 4, end: 8 }, 'Pay {amount} today'],
  ['Claim ()', { start: 7, end: 7 }, 'Claim ({amount})'],
])('inserts a placeholder into "%s" at %j', (template, selection, expected) => {
  expect(insertPlaceholder(template, 'amount', selection).template).toBe(expected);
});
