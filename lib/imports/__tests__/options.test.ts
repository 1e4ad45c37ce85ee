import { setOverride, suggestProcessName } from '@/lib/imports/options';

describe('setOverride', () => {
  it('replaces the earlier choices for the same column', () => {
    const options = setOverride({ columnOverrides: [{ index: 0, isSkipped: true }] }, { index: 0, fieldKey: 'title' });

    expect(options.columnOverrides).toEqual([{ index: 0, fieldKey: 'title' }]);
  });

  it('takes the field from the column that had it', () => {
    const options = setOverride(
      { columnOverrides: [{ index: 0, fieldKey: 'title' }] },
      { index: 1, fieldKey: 'title' },
    );

    expect(options.columnOverrides).toEqual([{ index: 1, fieldKey: 'title' }]);
  });

  it('keeps the choices for other columns', () => {
    const options = setOverride({ columnOverrides: [{ index: 0, isSkipped: true }] }, { index: 1, isSkipped: true });

    expect(options.columnOverrides).toHaveLength(2);
  });
});

it('suggests a process name from the file name', () => {
  expect(suggestProcessName('fire_extinguishers-2027.XLSX')).toBe('Fire extinguishers 2027');
});
