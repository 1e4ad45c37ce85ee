import {
  buildTokensByName,
  convertToEditorText,
  convertToTemplate,
  insertToken,
  renderTemplate,
} from '@/lib/notifications/templates';

const TOKENS_BY_NAME = buildTokensByName([
  { name: 'amount', label: 'Amount' },
  { name: 'deposit', label: 'Amount' },
  { name: 'record.title', label: 'Record title' },
]);

it('renders an unknown placeholder as empty', () => {
  expect(renderTemplate('{amount} [{unknown}]', (name) => (name === 'amount' ? '800' : undefined))).toBe('800 []');
});

it.each([
  ['', { start: 0, end: 0 }, '[Amount]'],
  ['Pay', { start: 3, end: 3 }, 'Pay [Amount]'],
  ['Pay this today', { start: 4, end: 8 }, 'Pay [Amount] today'],
  ['Claim ()', { start: 7, end: 7 }, 'Claim ([Amount])'],
])('inserts a token into "%s" at %j', (text, selection, expected) => {
  expect(insertToken(text, '[Amount]', selection).text).toBe(expected);
});

describe.each([
  ['Pay {amount} for {record.title}', 'Pay [Amount] for [Record title]'],
  ['{amount} less {deposit}', '[Amount] less [Amount 2]'],
  ['[Urgent] {unknown}', '[Urgent] {unknown}'],
])('template "%s"', (template, editorText) => {
  it(`is edited as "${editorText}"`, () => {
    expect(convertToEditorText(template, TOKENS_BY_NAME)).toBe(editorText);
  });

  it('is restored from its editor text', () => {
    expect(convertToTemplate(editorText, TOKENS_BY_NAME)).toBe(template);
  });
});
