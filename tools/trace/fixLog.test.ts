import { readTrip } from '@/entities/trip/lib/tripStore';
import { openJournal } from '@tools/support/testJournal';

import { parseFixLog } from './fixLog';
import { playLog } from './playLog';

const LOG =
  'ts,lat,lon,accuracyM,speedMps,event\n1000,,,,,start\n1000,48.1,11.5,8,,\n9000,48.1001,11.5,,1.5,\n';
const parse = (text, encoding = 'utf8') =>
  parseFixLog(Buffer.from(text, encoding as BufferEncoding));

test.each([
  ['as it is', LOG, 'utf8'],
  [
    'with a byte-order mark, CRLF and blank rows',
    `\ufeff${LOG.replaceAll('\n', '\r\n\r\n')},,,,,\r\n`,
    'utf8',
  ],
  [
    'with semicolons and capitals',
    LOG.replaceAll(',', '; ').toUpperCase(),
    'utf8',
  ],
  ['as UTF-16 with tabs', `\ufeff${LOG.replaceAll(',', '\t')}`, 'utf16le'],
])('a log reads the same %s', (_, text, encoding) => {
  expect(parse(text, encoding)).toEqual([
    { ts: 1000, event: 'start' },
    { ts: 1000, lat: 48.1, lon: 11.5, accuracyM: 8, speedMps: null },
    { ts: 9000, lat: 48.1001, lon: 11.5, accuracyM: null, speedMps: 1.5 },
  ]);
});

test.each([
  [LOG.replace('48.1001', ''), 'Line 4: lat must be a number'],
  [LOG.replace('9000', '1.78E+12'), 'Line 4: ts must be epoch milliseconds'],
  [LOG.replace('start', 'begin'), 'Line 2: event must be one of'],
  [LOG.replace('lon,', 'x,'), 'has no lon column'],
  ['', 'no rows'],
])('a bad log names its fault', (text, message) =>
  expect(() => parse(text)).toThrow(message)
);

test('a row dated after Finish does not stall the rest', async () => {
  const journal = await openJournal();
  await playLog(
    journal,
    parse(
      `${LOG}99999999,48.1001,11.5,8,,\n20000,48.1002,11.5,8,,\n30000,,,,,finish`
    )
  );
  expect(await journal.db.read((reader) => readTrip(reader, 1))).toMatchObject({
    endTs: 30_000,
    distanceM: expect.closeTo(22.2, 1),
  });
});

test('refuses times in seconds', () => {
  expect(() => parse('ts,lat,lon,accuracyM\n1780000000,48.1,11.5,8')).toThrow(
    'Line 2: ts "1780000000" is in seconds'
  );
});
