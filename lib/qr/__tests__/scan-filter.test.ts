import { range } from 'es-toolkit';

import { createScanFilter } from '@/lib/qr/scan-filter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function filterReports(codes: string[], intervalMs: number): string[] {
  const isNewScan = createScanFilter();
  return codes.filter((code) => {
    jest.advanceTimersByTime(intervalMs);
    return isNewScan(code);
  });
}

it('accepts a code once while it stays in view', () => {
  const reports = range(30).map(() => 'A');

  expect(filterReports(reports, 300)).toEqual(['A']);
});

it('accepts a code again after it has left the view', () => {
  expect(filterReports(['A', 'A'], 2500)).toEqual(['A', 'A']);
});

it('accepts only the first of two codes in one frame', () => {
  expect(filterReports(['A', 'B'], 0)).toEqual(['A']);
});

it('accepts another code after a second', () => {
  expect(filterReports(['A', 'B', 'B'], 600)).toEqual(['A', 'B']);
});
