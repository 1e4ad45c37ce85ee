import { buildFileName } from '@/lib/platform/files/export-file';

describe('buildFileName', () => {
  it.each([
    ['retains a record number', 'EXP-142', 'EXP-142.png'],
    ['retains letters of any script', 'Prüfung 検査', 'Prüfung 検査.png'],
    ['removes a path', '../../a/b', 'a b.png'],
    ['names a title without letters after the app', '???', 'Formlane.png'],
    ['truncates a long title', 'a'.repeat(300), `${'a'.repeat(60)}.png`],
  ])('%s', (_, title, expected) => {
    expect(buildFileName(title, 'png')).toBe(expected);
  });
});
