import { describePlaces } from './regionText';

const STATE = {
  id: 'CA',
  name: 'California',
  level: 'state',
  parentId: 'US',
  countryCode: 'US',
};
const lineOf = (names) =>
  describePlaces(
    names.map((name) => [
      { ...STATE, id: name, name, level: 'county', parentId: 'CA' },
      STATE,
    ])
  );

test.each([
  [['Napa', 'Yolo', 'Lake'], 'Napa, Yolo, Lake'],
  [['Napa', 'Yolo', 'Lake', 'Inyo'], 'Napa, Yolo and 2 more'],
  [
    ['Santa Clara County', 'San Mateo County'],
    'Santa Clara County, San Mateo County',
  ],
  [
    ['Santa Clara County', 'San Mateo County', 'Alameda County'],
    'Santa Clara County and 2 more',
  ],
])('%j are named as far as they fit a line', (names, line) => {
  expect(lineOf(names)).toBe(`${line} · California`);
});
