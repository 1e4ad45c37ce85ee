import { buildCopyName } from '@/lib/processes/process-names';

describe('buildCopyName', () => {
  it('appends the suffix', () => {
    expect(buildCopyName('Expense claim', '(copy)')).toBe('Expense claim (copy)');
  });

  it('shortens a name at the limit', () => {
    expect(buildCopyName('x'.repeat(60), '(copy)')).toBe(`${'x'.repeat(53)} (copy)`);
  });

  it('does not split a surrogate pair', () => {
    expect(buildCopyName('𠮷'.repeat(30), '(copy)')).toBe(`${'𠮷'.repeat(26)} (copy)`);
  });
});
