import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { readTracks } from './readTracks';
import { MAX_FILE_BYTES } from './reading/refusal';
import { TrackListener } from './reading/trackListener';
import { NO_TIME, readTime } from './reading/values';
import { XmlSlices } from './reading/xmlSlices';

const read = (content) => readTracks(fileOf(content));
const rowsOf = ({ points }) =>
  [...points.pages()].flat().map(({ lat, lon, ts }) => [lat, lon, ts]);
const placesOf = async (content) =>
  rowsOf(await read(content)).map((row) => row.slice(0, 2));
const line = (text, name = '') =>
  `<kml><Placemark><name>${name}</name><LineString><coordinates>${text}</coordinates></LineString></Placemark></kml>`;
const zipOf = (files: Record<string, string>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, strToU8(text)])
    )
  );

const NOON = Date.UTC(2020, 4, 6, 12);
const GPX = gpxOf([{ lat: 48.5, lon: 11.5, ts: NOON }]);
const KML = line('11.5,48.5');

test.each([
  ['2020-05-06T12:00:00', NOON],
  [' 2020-05-06t12:00:00z\n', NOON],
  ['2020-05-06 21:00:00+09', NOON],
  ['2020-05-06T08:30:00.25-0330', NOON + 250],
  ['2020-05-06T12:00:00.1239999Z', NOON + 123],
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

test('skips and counts what is no place, and never reads it as 0,0', async () => {
  const gpx = await read(
    `<gpx><trk><trkseg/><trkseg><trkpt lat="" lon=" "/><trkpt/><trkpt lat="91" lon="1"/><trkpt lat="0" lon='-180'/></trkseg></trk></gpx>`
  );
  expect(rowsOf(gpx)).toEqual([[0, -180, NO_TIME]]);
  expect(gpx.points.skippedCount).toBe(3);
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
  expect((await read(KNOTTY)).firstTracks).toEqual([
    { name: 'Tea & <cake> & more', pointCount: 32 },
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
  const { firstTracks } = await read(Buffer.from(text, encoding));
  expect(firstTracks[0].name).toBe('Zoë');
});

test('leaves entities unexpanded', async () => {
  const { firstTracks } = await read(
    `<!DOCTYPE kml [<!ENTITY a "boom">]>${line('1,2', '&a;')}`
  );
  expect(firstTracks[0].name).toBe('&a;');
});

test('reads each KML of a KMZ, across many slices', async () => {
  const long = Array.from({ length: 20_000 }, (_, at) => [1, at / 1000]);
  const zip = zipOf({
    '__MACOSX/._doc.kml': 'junk',
    'doc.KML': line(long.map(([lat, lon]) => `${lon},${lat}`).join(' ')),
    'files/icon.png': 'x',
    'files/more.kml': KML,
  });
  expect(await placesOf(zip)).toEqual([...long, [48.5, 11.5]]);
});

test.each([
  ['', 'Unsupported file'],
  ['lat,lon\n1,2', 'Unsupported file'],
  ['<html><body/></html>', 'Unsupported file'],
  [GPX + GPX, 'Unsupported file'],
  [zipOf({ 'a.txt': KML }), 'Unsupported file'],
  [zipOf({ 'doc.kml': KML }).slice(0, -30), 'Unsupported file'],
  ['<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>', 'File has no tracks'],
  [KML.replaceAll('LineString', 'LinearRing'), 'File has no tracks'],
  [`<kml>${'<Folder>'.repeat(50_000)}`, 'limit of 1000 levels'],
])('refuses bad file %#', (content, message) =>
  expect(read(content)).rejects.toThrow(message)
);

test('refuses a file cut off at any place', async () => {
  for (let length = 1; length < GPX.length; length++)
    await expect(read(GPX.slice(0, length))).rejects.toThrow('Unsupported');
});

test('finds a track 900 folders deep', async () => {
  const deep = `<kml>${'<Folder>'.repeat(900)}${KML}${'</Folder>'.repeat(900)}</kml>`;
  expect(await placesOf(deep)).toEqual([[48.5, 11.5]]);
});

test('refuses over 50 MB before reading or unzipping', async () => {
  const file = { name: 'a', sizeBytes: MAX_FILE_BYTES + 1, read: jest.fn() };
  await expect(readTracks(file)).rejects.toThrow('50 MB');
  expect(file.read).not.toHaveBeenCalled();

  const zip = zipSync({ 'doc.kml': new Uint8Array(MAX_FILE_BYTES + 1) });
  await expect(read(zip)).rejects.toThrow('50 MB');
});

test('stops at the slice where it is cancelled', async () => {
  const cancelling = new AbortController();
  const onProgress = jest.fn(() => cancelling.abort());
  await expect(
    readTracks(fileOf(line('1.5,2 '.repeat(50_000))), {
      signal: cancelling.signal,
      onProgress,
    })
  ).rejects.toThrow('Cancelled');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
