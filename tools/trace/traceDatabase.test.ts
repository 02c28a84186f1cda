import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TRIPS_PER_PAGE } from '@/entities/trip/lib/tripStore';
import { walkEast } from '@tools/support/fixes';
import { openNodeConnection } from '@tools/support/nodeConnection';
import { withTemporaryFolder } from '@tools/support/temporaryFolder';
import { openJournal } from '@tools/support/testJournal';

import { traceFile } from './traceFile';

const contentsOf = (folder: string) =>
  readdirSync(folder).map((name) => [
    name,
    readFileSync(join(folder, name), 'base64'),
  ]);

test('a database gives every finished trip, those in its WAL too, and is not touched', () =>
  withTemporaryFolder(async (folder) => {
    const path = join(folder, 'live.db');
    const journal = await openJournal(path);
    const ids = [];
    for (let index = 0; index <= TRIPS_PER_PAGE; index++)
      ids.push(
        await journal.recordTrip(walkEast(index * 100, index * 100 + 20))
      );
    await journal.recorder.start();
    const before = contentsOf(folder);

    const { trips, cells } = await traceFile(path);

    expect(trips.map(({ id }) => id)).toEqual(ids);
    expect(cells).not.toHaveLength(0);
    expect(contentsOf(folder)).toEqual(before);
    await journal.db.close();
  }));

async function run(path: string, sql: string) {
  const connection = openNodeConnection(path);
  await connection.exec(sql).finally(connection.close);
}

test.each<[string, (path: string) => unknown, RegExp]>([
  ['newer', (path) => run(path, 'PRAGMA user_version = 999'), /newer version/],
  [
    'cut short',
    (path) => writeFileSync(path, readFileSync(path).subarray(0, 20_000)),
    /damaged/,
  ],
  [
    'overwritten in part',
    (path) => writeFileSync(path, readFileSync(path).fill(7, 8192, 20_000)),
    /damaged/,
  ],
  ['text', (path) => writeFileSync(path, 'hello'.repeat(100)), /damaged/],
  ['empty', (path) => writeFileSync(path, ''), /not a Fog Map database/],
])('a database that is %s is refused', (_, spoil, message) =>
  withTemporaryFolder(async (folder) => {
    const path = join(folder, 'spoilt.db');
    await (await openJournal(path)).db.close();
    await spoil(path);
    await expect(traceFile(path)).rejects.toThrow(message);
  })
);
