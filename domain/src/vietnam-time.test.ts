import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, endOfDate, HOUR_MS, shiftDate, vietnamDate, weekOf } from '.';

const dateAt = (ms) => new Date(ms + 7 * HOUR_MS).toISOString().slice(0, 10);

test.each([
  ['UTC', 0],
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
])("days and weeks are Vietnam's on a machine in %s", (zone, offset) => {
  vi.stubEnv('TZ', zone);
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(new Date('2027-01-01').getTimezoneOffset()).toBe(offset);
  expect(vietnamDate('2027-03-01T16:59:59.999Z')).toBe('2027-03-01');
  expect(vietnamDate('2027-03-01T17:00:00.000Z')).toBe('2027-03-02');
  const moments = fc
    .integer({ min: 0, max: 3 * 365 * 24 * 60 })
    .map((minutes) => Date.UTC(2027, 0) + minutes * 60_000);
  fc.assert(
    fc.property(moments, fc.integer({ min: -400, max: 400 }), (ms, days) => {
      const date = vietnamDate(ms);
      const end = endOfDate(date).getTime();
      const sinceMonday = (new Date(date).getUTCDay() + 6) % 7;
      expect([date, dateAt(end - 1), dateAt(end)]).toEqual([dateAt(ms), date, dateAt(ms + DAY_MS)]);
      expect(shiftDate(date, days)).toBe(dateAt(ms + days * DAY_MS));
      expect(weekOf(date)).toBe(dateAt(ms - sinceMonday * DAY_MS));
    }),
    { seed: 1, numRuns: 300 },
  );
});
