import fc from 'fast-check';

import { formatMoment } from './dates';
import {
  formatArea,
  formatDistance,
  formatDuration,
  formatSpeed,
  formatTimer,
} from './measures';

const metric = { units: 'metric', locale: 'en-GB' };
const imperial = { units: 'imperial', locale: 'en-US' };

test.each([
  [formatDistance(999.4, metric), '999 m'],
  [formatDistance(999.5, metric), '1.00 km'],
  [formatDistance(9996, metric), '10.0 km'],
  [formatDistance(6_500_400, metric), '6,500 km'],
  [formatDistance(1234, { ...metric, locale: 'de-DE' }), '1,23 km'],
  [formatDistance(100, imperial), '328 ft'],
  [formatDistance(160.9, imperial), '0.10 mi'],
  [formatDuration(59_600), '1 min'],
  [formatDuration(3_590_000), '1 h'],
  [formatDuration(3_900_000), '1 h 5 min'],
  [formatDuration(86_390_000), '1 d'],
  [formatDuration(50 * 3_600_000), '2 d 2 h'],
  [formatTimer(3_845_999), '1:04:05'],
  [
    formatMoment({ ts: 0, utcOffsetMin: 750 }, 'time', {
      ...metric,
      hour12: true,
    }).slice(0, 5),
    '12:30',
  ],
  [
    formatMoment({ ts: 0, utcOffsetMin: 30 }, 'time', {
      ...imperial,
      hour12: false,
    }),
    '00:30',
  ],
  [formatSpeed(1000 / 719.7, metric).text, '12:00 /km'],
  [formatSpeed(3, imperial).text, '8:56 /mi'],
  [formatSpeed(10, metric).text, '36.0 km/h'],
  [formatSpeed(0.1, metric).text, '0.4 km/h'],
  [formatSpeed(null, metric).text, '–'],
  [formatArea(18_240, metric), '18,200 m²'],
  [formatArea(99_960, metric), '0.10 km²'],
  [formatArea(18_240, imperial), '4.51 acres'],
])('%s reads %s', (text, expected) => expect(text).toBe(expected));

test('no figure reads as a whole one of the next unit', () => {
  const nearWhole = (unit) =>
    fc
      .tuple(fc.nat(50), fc.double({ min: -0.02, max: 0.02, noNaN: true }))
      .map(([count, off]) => Math.abs(count + off) * unit);
  fc.assert(
    fc.property(
      nearWhole(1000),
      nearWhole(3_600_000),
      (distanceM, durationMs) => {
        expect(formatDistance(distanceM, metric)).not.toMatch(/000 m$/);
        expect(formatDuration(durationMs)).not.toMatch(/\b(60 s|60 min|24 h)/);
      }
    ),
    { numRuns: 1000 }
  );
});
