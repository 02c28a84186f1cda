import { utcOffsetMinAt } from './zones';

test.each([
  ['Tokyo, just after midnight', 35.66, 139.7, '2024-06-09T15:30:59Z', 540],
  ['New York in winter', 40.71, -74, '2024-01-10T12:00:00Z', -300],
  ['New York in summer', 40.71, -74, '2024-07-10T12:00:00Z', -240],
  ['Munich before the clocks change', 48.14, 11.58, '2024-03-31T00:59:59Z', 60],
  ['Munich after', 48.14, 11.58, '2024-03-31T01:00:00Z', 120],
  ['Kathmandu', 27.7, 85.32, '2020-01-01T00:00:00Z', 345],
  ['Moscow under its old rule', 55.75, 37.62, '2013-01-01T00:00:00Z', 240],
  ['the Atlantic', 30, -45, '2020-01-01T00:00:00Z', -180],
  ['Honolulu, past 180°', 21.3, 202.15, '2020-01-01T00:00:00Z', -600],
])('%s', (_, lat, lon, time, offsetMin) =>
  expect(utcOffsetMinAt({ lat, lon }, Date.parse(time))).toBe(offsetMin)
);
