import { formatDay, formatDuration, formatTime } from './dates';
import { formatWindowTimeLeft } from './replyWindow';

const NOW = new Date(2026, 2, 10, 0, 5).getTime();
const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

test('ten minutes ago is Yesterday just after midnight', () => {
  expect(formatDay(NOW - 10 * MINUTE_MS, NOW)).toBe('Yesterday');
});

test('a date in another year names the year', () => {
  expect(formatDay(new Date(2025, 11, 12), NOW)).toContain('2025');
});

test('a time is formatted in the new time zone after the phone changes its zone', () => {
  const { DateTimeFormat } = Intl;
  function formatInZone(timeZone, utcOffset) {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(utcOffset);
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat('en-GB', { ...options, timeZone }));
    return formatTime('2026-01-10T12:00:00Z');
  }

  expect([formatInZone('Asia/Tokyo', -540), formatInZone('Asia/Dubai', -240)]).toEqual(['21:00', '16:00']);
});

test.each([
  [0, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [24 * 60, '1 d'],
])('%d minutes read as %j', (minuteCount, expected) => {
  expect(formatDuration(NOW, NOW + minuteCount * MINUTE_MS)).toBe(expected);
});

test.each([
  [0, '23 h to reply'],
  [24 * 60 - 1, '1 min to reply'],
  [24 * 60, null],
])('%d minutes after the last inbound message, the window reads %j', (minuteCount, expected) => {
  const lastInboundAt = new Date(NOW - minuteCount * MINUTE_MS).toISOString();

  expect(formatWindowTimeLeft({ lastInboundAt }, NOW)).toBe(expected);
});
