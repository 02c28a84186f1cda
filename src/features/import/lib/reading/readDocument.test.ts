import * as fc from 'fast-check';

import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { readDocument } from './readDocument';
import { slicesOf } from './trackFile';
import { TrackListener } from './trackListener';
import { NO_TIME, readTime } from './values';
import { XmlSlices } from './xmlSlices';

const read = (content) =>
  readDocument(slicesOf(fileOf(content)), async () => {});
const rowsOf = ({ points }) =>
  Array.from({ length: points.count }, (_, at) =>
    [...points.slice(at, at + 1)].slice(0, 3)
  );
const placesOf = async (content) =>
  rowsOf(await read(content)).map((row) => row.slice(0, 2));
const line = (text, name = '') =>
  `<kml><Placemark><name>${name}</name><LineString><coordinates>${text}</coordinates></LineString></Placemark></kml>`;

const NOON = Date.UTC(2020, 4, 6, 12);
const GPX = gpxOf([{ lat: 48.5, lon: 11.5, ts: NOON }]);
const KML = line('11.5,48.5');

test.each([
  ['2020-05-06T12:00:00', NOON],
  [' 2020-05-06t12:00:00z\n', NOON],
  ['2020-05-06 21:00:00+09', NOON],
  ['2020-05-06T08:30:00.25-0330', NOON + 250],
  ['2020-05-06T12:00:00.1239999Z', NOON + 123],
  ['20200506T140000+0200', NOON],
  ['2020/05/06 12:00:00', NOON],
  ['2020-05-06T14:00:00+02:00[Europe/Berlin]', NOON],
  ['2020-05-06', Date.UTC(2020, 4, 6)],
  ['1901-12-13T20:45:52Z', -(2 ** 31) * 1000],
  ['2021-02-29T12:00:00Z', NO_TIME],
  ['0001-01-01T00:00:00', NO_TIME],
  ['06/05/2020', NO_TIME],
])('reads the time %j', (text, ts) => expect(readTime(text)).toBe(ts));

test.each([
  '1.5,2,0 3,4,0',
  '\r\n\t1.5 , 2 , 0\r\n3, 4, 0 ',
  '1.5,2, 3,4,',
  '1.5,2,0,3,4,0',
  '1.5,2<!-- <b> 7,8 -->3,4',
  '<![CDATA[1.5,2]]> 3,4',
])('reads the coordinates %j', async (text) => {
  expect(await placesOf(line(text))).toEqual([
    [2, 1.5],
    [4, 3],
  ]);
});

test('skips and counts what is no place, as 0,0 is not', async () => {
  const gpx = await read(
    `<gpx><trk><trkseg/><trkseg><trkpt lat="" lon=" "/><trkpt/><trkpt lat="91" lon="1"/><trkpt lat="0.0" lon="-0"/><trkpt lat="0" lon='-180'/></trkseg></trk></gpx>`
  );
  expect(rowsOf(gpx)).toEqual([[0, -180, NO_TIME]]);
  expect(gpx.points.skippedCount).toBe(4);
  const kml = await read(line('181,0 ,48.1,0 11,5,48,1,0 1,2'));
  expect(rowsOf(kml)).toEqual([[2, 1, NO_TIME]]);
  expect(kml.points.skippedCount).toBe(3);
});

function rowsInSlices(text, size) {
  const listener = new TrackListener();
  const xml = new XmlSlices(listener);
  for (let at = 0; at < text.length; at += size)
    xml.write(text.slice(at, at + size));
  xml.end();
  return rowsOf(listener);
}

const KNOTTY = `\n\n<?xml version="1.0"?><!-- <LineString> -->
<k:kml a="x > y"><Folder><Placemark>
  <description><![CDATA[<coordinates>9,9</coordinates> <!-- ]]]></description>
  <Point><coordinates>8,8</coordinates></Point>
  <gx:Track>
    <when>2020-05-06T11:00:00Z</when><gx:coord/>
    <gx:coord>1.25 2.25 0</gx:coord><when>2020-05-06T12:00:00Z</when>
    <gx:coord>3 4</gx:coord>
  </gx:Track>
  <LineString><coordinates>${'5.125 , 6.25 , 100 <!-- c --> '.repeat(30)}</coordinates></LineString>
  <name>Tea &amp; <![CDATA[<cake> & more]]></name>
</Placemark></Folder></k:kml>`;

test('gives the same points wherever the slices are cut', async () => {
  const expected = [
    [2.25, 1.25, NOON],
    [4, 3, NO_TIME],
    ...Array(30).fill([6.25, 5.125, NO_TIME]),
  ];
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), (size) => {
      expect(rowsInSlices(KNOTTY, size)).toEqual(expected);
    })
  );
  expect((await read(KNOTTY)).tracks).toMatchObject([
    { name: 'Tea & <cake> & more', from: 0, to: 32 },
  ]);
});

test('a GPX point has the same time however it is written or cut', () => {
  const time = '<time>2020-05-06T12:00:00Z</time>';
  const gpx = `<gpx><trk><trkseg>
    <trkpt lat="1" lon="2">${time}</trkpt>
    <trkpt lon='2' lat='1'> <ele>5</ele> ${time} </trkpt>
    <trkpt lat="1" lon="2" >${time}<name>$1</name></trkpt>
    <trkpt lat="1" lon="2"><name>a</name>${time}</trkpt>
    <trkpt lat="1" lon="2" time="2020-05-06T12:00:00Z"/>
    <trkpt lat="1" lon="2"><time>" lat="9</time></trkpt>
  </trkseg></trk></gpx>`;
  for (let size = 1; size <= gpx.length; size++)
    expect(rowsInSlices(gpx, size)).toEqual(
      [NOON, NOON, NOON, NOON, NO_TIME, NO_TIME].map((ts) => [1, 2, ts])
    );
});

test.each([
  ['UTF-8', '\uFEFF', 'utf8'],
  ['UTF-16', '\uFEFF', 'utf16le'],
  ['UTF-16', '', 'utf8'],
  ['ISO-8859-1', '', 'latin1'],
] as const)('reads names in %s with %j as %s', async (label, bom, encoding) => {
  const text = `${bom}<?xml version="1.0" encoding="${label}"?>${line('1,2', 'Zoë')}`;
  const { tracks } = await read(Buffer.from(text, encoding));
  expect(tracks[0].name).toBe('Zoë');
});

test('leaves entities unexpanded', async () => {
  const { tracks } = await read(
    `<!DOCTYPE kml [<!ENTITY a "boom">]>${line('1,2', '&a;')}`
  );
  expect(tracks[0].name).toBe('&a;');
});

test.each([
  ['', 'Unsupported file', 'empty'],
  ['lat,lon\n1,2', 'Unsupported file', 'another format'],
  ['{"a": "<b c=\'"}', 'Unsupported file', 'another format'],
  ['<TrainingCenterDatabase/>', 'Unsupported file', 'another format'],
  [GPX + GPX, 'Unsupported file', 'damaged'],
  [
    '<gpx><wpt/><rte><rtept/></rte><wpt/></gpx>',
    'File has no tracks',
    'only a planned route',
  ],
  ['<gpx><wpt lat="1" lon="1"/></gpx>', 'File has no tracks', 'only places'],
  [
    KML.replaceAll('LineString', 'LinearRing'),
    'File has no tracks',
    'only places',
  ],
  ['<kml><NetworkLink/></kml>', 'File has no tracks', 'only links'],
  [line('0,0'), 'File has no tracks', 'no usable points'],
  [
    `<kml>${'<Folder>'.repeat(50_000)}`,
    'File is nested over the limit of 1000 levels',
    'fewer folders',
  ],
])('refuses bad file %# and names the cause', (content, message, cause) =>
  expect(read(content)).rejects.toMatchObject({
    message,
    detail: expect.stringContaining(cause),
  })
);

test('refuses a file cut off at any place', async () => {
  for (let length = '<gpx'.length; length < GPX.length; length++)
    await expect(read(GPX.slice(0, length))).rejects.toMatchObject({
      reason: 'cutOff',
    });
});

test('finds a track 900 folders deep', async () => {
  const deep = `<kml>${'<Folder>'.repeat(900)}${KML}${'</Folder>'.repeat(900)}</kml>`;
  expect(await placesOf(deep)).toEqual([[48.5, 11.5]]);
});

const span = (begin, end) =>
  `<TimeSpan><begin>${begin}</begin><end>${end}</end></TimeSpan>`;
const HOUR = span('2020-05-06T12:00:00Z', '2020-05-06T13:00:00Z');

test.each([
  ['its span', '', HOUR, [NOON, NOON + 3_600_000]],
  [
    'its stamp',
    '',
    '<TimeStamp><when>2020-05-06T12:00:00Z</when></TimeStamp>',
    [NOON, NOON],
  ],
  [
    'a span of days, which is no duration',
    '',
    span('2020-05-06', '2020-05-09'),
    [NOON, NOON],
  ],
  ['a span with no start', '', span('', '2020-05-06T12:00:00Z'), [NOON, NOON]],
  [
    'only a year',
    '',
    span('2020', ''),
    Array(2).fill(Date.UTC(2020, 0, 1, 12)),
  ],
  ['its folder’s span', HOUR, '', [NOON, NOON]],
  [
    'no placeholder',
    '',
    span('1970-01-01T00:00:00Z', '1970-01-01T01:00:00Z'),
    null,
  ],
  ['no camera’s span', '', `<LookAt>${HOUR}</LookAt>`, null],
])('a KML line is dated by %s', async (_, ofFolder, own, expected) => {
  const placemark = (time) =>
    `<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString>${time}</Placemark>`;
  const { tracks } = await read(
    `<kml><Folder>${ofFolder}${placemark(own)}</Folder>${placemark('')}</kml>`
  );
  expect(tracks.map(({ period }) => period && Object.values(period))).toEqual([
    expected,
    null,
  ]);
});
