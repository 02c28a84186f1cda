import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { START_TS, walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, namedGpxOf, zipOf } from '@tools/support/trackFiles';

import { readFiles } from './importFiles';
import { startingChoices, tracksOf } from './preview';
import { MAX_FILE_BYTES } from './reading/refusal';

const walk = (name, hour = 0) =>
  namedGpxOf(name, walkEast(hour * 3600, hour * 3600 + 300));
const KML =
  '<kml><Placemark><LineString><coordinates>11.5,48.5 11.6,48.5</coordinates></LineString></Placemark></kml>';
const SIGNATURES = Buffer.from(
  'PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06'.repeat(50)
);

let db;
beforeAll(async () => ({ db } = await openJournal()));

async function read(file) {
  const preview = await readFiles(db, [file], START_TS);
  return {
    preview,
    names: tracksOf(preview).map(({ name }) => name),
    problems: preview.problems.map(
      ({ name, title, detail }) => `${name}: ${title}. ${detail}`
    ),
  };
}
const readBytes = (content, name = 'a.zip') => read(fileOf(content, name));
const saying = (...patterns) =>
  patterns.map((pattern) => expect.stringMatching(pattern));

/** With each entry's sizes after it, as a writer that streams leaves them. */
function streamedZipOf(files) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, content] of Object.entries(files)) {
    const entry = new (path.endsWith('.jpg') ? ZipPassThrough : ZipDeflate)(
      path
    );
    zip.add(entry);
    entry.push(Buffer.from(content), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

test('a Strava archive: activities open, saved routes start unticked, and FIT files are counted once', async () => {
  const { names, problems, preview } = await readBytes(
    zipOf({
      'export_1/activities.csv': 'id',
      'export_1/activities/1.gpx': walk('Run'),
      'export_1/activities/2.GPX.gz': gzipSync(walk('Ride', 1)),
      'export_1/activities/3.fit.gz': 'x',
      'export_1/activities/4.tcx.gz': 'x',
      'export_1/activities/5.gpx': walk('Cut', 2).slice(0, 900),
      'export_1/media/1.jpg': SIGNATURES,
      'export_1/routes/1.gpx': walk('Some day', 3),
      '__MACOSX/export_1/activities/._1.gpx': 'junk',
    })
  );
  expect(names).toEqual(['Run', 'Ride', 'Some day']);
  expect([...startingChoices(preview).ticked].map(({ name }) => name)).toEqual([
    'Run',
    'Ride',
  ]);
  expect(problems).toEqual(
    saying(
      /^5\.gpx: Unsupported file.*cut off/,
      /2 FIT and TCX files are in another format/
    )
  );
});

test('what is no track file is never read, however large', async () => {
  const file = fileOf(
    streamedZipOf({
      'photo.jpg': Buffer.concat([SIGNATURES, Buffer.alloc(MAX_FILE_BYTES)]),
      'doc.kml': KML,
      'legend.kml': '<kml><Placemark><Point/></Placemark></kml>',
    }),
    'Isar.kmz'
  );
  const reading = jest.spyOn(file, 'read');
  expect(await read(file)).toMatchObject({ names: ['Isar'], problems: [] });
  expect(
    reading.mock.calls.reduce((sum, [, length]) => sum + length, 0)
  ).toBeLessThan(70_000);
});

test('a zip may hold a KMZ, and nothing deeper', async () => {
  const { names, problems } = await readBytes(
    zipOf({
      'Zoë.kmz': zipOf({ 'doc.kml': KML }),
      'inner.zip': zipOf({ 'a.gpx': walk('Inner') }),
      'twice.kmz': zipOf({ 'b.kmz': zipOf({ 'doc.kml': KML }) }),
    })
  );
  expect(names).toEqual(['Zoë']);
  expect(problems).toEqual(
    saying(/^inner.zip.*inside an archive/, /^twice.kmz.*inside an archive/)
  );
});

test('reads Zip64’s directory, and a comment that holds a signature', async () => {
  const plain = Buffer.from(
    zipOf({ 'a.gpx': walk('Run') }, { extra: { 7: new Uint8Array(8) } })
  );
  const endAt = plain.length - 22;
  const directoryAt = plain.readUInt32LE(endAt + 16);
  plain.writeUInt32LE(0xffffffff, directoryAt + 42);
  plain.writeUInt16LE(1, directoryAt + 46 + 'a.gpx'.length);
  const end64 = Buffer.alloc(76);
  end64.writeUInt32LE(0x06064b50, 0);
  end64.writeUInt32LE(1, 32);
  end64.writeUInt32LE(endAt - directoryAt, 40);
  end64.writeUInt32LE(directoryAt, 48);
  end64.writeUInt32LE(0x07064b50, 56);
  end64.writeUInt32LE(endAt, 64);
  const end = Buffer.from(plain.subarray(endAt)).fill(0xff, 8, 20);
  const zip = Buffer.concat([plain.subarray(0, endAt), end64, end, SIGNATURES]);
  expect((await readBytes(zip)).names).toEqual(['Run']);
});

test('a gzip of several parts is one file', async () => {
  const text = walk('Run');
  const parts = [text.slice(0, 5000), text.slice(5000)].map((part) =>
    gzipSync(part)
  );
  expect((await readBytes(Buffer.concat(parts), 'a.gz')).names).toEqual([
    'Run',
  ]);
});

describe.each([
  ['stored zip', zipOf({ 'a.gpx': walk('Run') }, { level: 0 })],
  ['deflated zip', zipOf({ 'a.gpx': walk('Run') })],
  ['gzip', gzipSync(walk('Run'))],
])('a %s', (_, whole) => {
  const places = fc.oneof(
    fc.nat(whole.length - 1),
    fc.nat(90).map((back) => whole.length - 1 - back)
  );

  test('with any byte changed gives the right points or a refusal', async () => {
    const [{ outline }] = tracksOf((await readBytes(whole)).preview);
    await fc.assert(
      fc.asyncProperty(places, fc.nat(7), async (at, bit) => {
        const damaged = Uint8Array.from(whole);
        damaged[at] ^= 1 << bit;
        const { preview, problems } = await readBytes(damaged);
        if (problems.length > 0) expect(preview.files).toEqual([]);
        else
          expect(tracksOf(preview)).toMatchObject([
            { name: 'Run', pointCount: 301, outline },
          ]);
      })
    );
  });

  test('that is cut off anywhere says so', () =>
    fc.assert(
      fc.asyncProperty(places, async (length) => {
        const { names, problems } = await readBytes(
          whole.subarray(0, Math.max(2, length))
        );
        expect(names).toEqual([]);
        expect(problems).toEqual(
          saying(length < whole.length - 9 ? /cut off/ : /cut off|damaged/)
        );
      })
    ));
});

/** A zip whose directory says that each entry unpacks to this size. */
function zipClaiming(sizeBytes, count) {
  const names = Array.from({ length: count }, (_, at) => [`${at}.gpx`, '']);
  const zip = Buffer.from(zipOf(Object.fromEntries(names)));
  for (let at = 0; (at = zip.indexOf('PK\x01\x02', at + 1)) > 0;)
    zip.writeUInt32LE(sizeBytes, at + 24);
  return zip;
}

test('limits are held before anything is unpacked', async () => {
  const huge = { ...fileOf('<gpx>'), sizeBytes: MAX_FILE_BYTES + 1 };
  expect((await read(huge)).problems).toEqual(
    saying(/over the 50 MB limit\. Export the tracks in smaller parts\.$/)
  );
  expect(
    (await readBytes(zipClaiming(MAX_FILE_BYTES + 1, 1))).problems
  ).toEqual(saying(/^0.gpx.*50 MB.*unzipped/));
  expect((await readBytes(zipClaiming(MAX_FILE_BYTES, 90))).problems).toEqual(
    saying(/4 GB limit/)
  );
});

test('what unpacks to more than it says is stopped', async () => {
  const zip = Buffer.from(zipOf({ 'a.gpx': `<gpx>${' '.repeat(5e6)}` }));
  zip.writeUInt32LE(100, zip.indexOf('PK\x01\x02') + 24);
  expect((await readBytes(zip)).problems).toEqual(saying(/damaged/));
  const gzip = gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1, ' '));
  expect((await readBytes(gzip, 'a.gz')).problems).toEqual(saying(/50 MB/));
});

test('a zip with a password, or with no track file, says so', async () => {
  const zip = Buffer.from(zipOf({ 'a.gpx': walk('Run') }));
  zip[zip.indexOf('PK\x01\x02') + 8] |= 1;
  expect((await readBytes(zip)).problems).toEqual(saying(/password/));
  expect(
    (await readBytes(zipOf({ 'export.xml': '<HealthData/>' }))).problems
  ).toEqual(saying(/no GPX or KML/));
  expect((await readBytes(zipOf({ '1.fit': 'x' }))).problems).toEqual(
    saying(/1 FIT file is/)
  );
});
