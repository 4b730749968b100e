import fc from 'fast-check';
import { getDateInZone, toLocalDate, toPlainDate } from '../../../domain';
import { assertProperty } from './fixtures';

const anyTime = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });

test.each([
  ['2026-01-01T22:59:59Z', 'Europe/Berlin', '2026-01-01'],
  ['2026-01-01T23:00:00Z', 'Europe/Berlin', '2026-01-02'],
  ['2026-07-01T22:00:00Z', 'Europe/Berlin', '2026-07-02'],
  ['2026-01-01T07:59:59Z', 'America/Los_Angeles', '2025-12-31'],
  ['2028-02-28T18:15:00Z', 'Asia/Kathmandu', '2028-02-29'],
  ['2026-12-31T10:00:00Z', 'Pacific/Kiritimati', '2027-01-01'],
])('%s in %s is on %s', (time, timeZone, expected) => {
  expect(getDateInZone(Date.parse(time), timeZone)).toBe(expected);
});

test('a date in UTC equals the ISO date', () => {
  assertProperty(anyTime, (time) => {
    expect(getDateInZone(time, 'UTC')).toBe(
      new Date(time).toISOString().slice(0, 10)
    );
  });
});

test('a plain date survives conversion to a local Date and back', () => {
  assertProperty(anyTime, (time) => {
    const date = getDateInZone(time, 'UTC');

    expect(toPlainDate(toLocalDate(date))).toBe(date);
  });
});
