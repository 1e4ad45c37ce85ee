import { isCalendarDate, parseCalendarDate, serializeCalendarDate } from '@/lib/formatting/calendar-dates';
import { createFormatter } from '@/lib/formatting/formatter';

const NOW = new Date(2027, 0, 8, 12, 0);
const british = createFormatter('en-GB');
const german = createFormatter('de-DE');

describe('formatNumber', () => {
  it('uses the separators of the locale', () => {
    expect(german.formatNumber(12345.6)).toBe('12.345,6');
  });

  it('pads to fractionDigits', () => {
    expect(british.formatNumber(800, 2)).toBe('800.00');
  });

  it('retains more than three decimals by default', () => {
    expect(british.formatNumber(0.00125)).toBe('0.00125');
  });
});

describe('calendar dates', () => {
  it('parses to local midnight', () => {
    expect(parseCalendarDate('2027-01-06')).toEqual(new Date(2027, 0, 6));
  });

  it('serializes the local day', () => {
    expect(serializeCalendarDate(new Date(2027, 0, 6, 23, 59))).toBe('2027-01-06');
  });

  it('formats with the month name', () => {
    expect(british.formatCalendarDate('2027-01-06')).toBe('6 Jan 2027');
  });

  it.each(['2027-02-30', '2027-1-6', '2027-01-06T10:00', ''])('rejects %j', (text) => {
    expect(isCalendarDate(text)).toBe(false);
  });
});

describe('formatTime', () => {
  it('uses the hour cycle of the locale', () => {
    expect(british.formatTime(new Date(2027, 0, 8, 17, 0))).toBe('17:00');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['just now', new Date(2027, 0, 8, 11, 59, 30)],
    ['1 minute ago', new Date(2027, 0, 8, 11, 59)],
    ['2 minutes ago', new Date(2027, 0, 8, 11, 58)],
    ['3 hours ago', new Date(2027, 0, 8, 9, 0)],
    ['yesterday', new Date(2027, 0, 7, 9, 0)],
    ['5 days ago', new Date(2027, 0, 3, 9, 0)],
    ['1 Nov 2026', new Date(2026, 10, 1)],
  ])('returns %j', (expected, timestamp) => {
    expect(british.formatRelativeTime(timestamp, NOW)).toBe(expected);
  });

  it('treats a future timestamp as the present', () => {
    expect(british.formatRelativeTime(new Date(2027, 0, 8, 12, 5), NOW)).toBe('just now');
  });

  it('translates to the language of the locale', () => {
    expect(german.formatRelativeTime(new Date(2027, 0, 8, 11, 58), NOW)).toBe('vor 2 Minuten');
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['Today', new Date(2027, 0, 8, 0, 0)],
    ['Yesterday', new Date(2027, 0, 7, 23, 59)],
    ['Tomorrow', new Date(2027, 0, 9, 0, 0)],
    ['6 Jan 2027', new Date(2027, 0, 6, 23, 59)],
  ])('returns %j', (expected, timestamp) => {
    expect(british.formatDayHeading(timestamp, NOW)).toBe(expected);
  });
});
