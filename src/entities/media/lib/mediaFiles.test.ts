import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { deleteTrip } from '@/entities/footprint/lib/moving/tripDeletion';
import { walkEast } from '@tools/support/fixes';
import { createFolderFiles } from '@tools/support/folderFiles';
import { openJournal } from '@tools/support/testJournal';

import { holdingMediaFiles, sweepMediaFiles } from './mediaFiles';
import { insertMediaItem } from './mediaStore';

let folder, files, db, tripId;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'media-'));
  files = createFolderFiles(folder);
  const journal = await openJournal();
  db = journal.db;
  tripId = await journal.recordTrip(walkEast(0, 5));
  for (const name of ['original', 'thumb', 'stray'])
    await (await files.create(`media/${name}`)).close();
});
afterEach(() => rmSync(folder, { recursive: true }));

const addRow = () =>
  db.write((tx) =>
    insertMediaItem(tx, {
      tripId,
      kind: 'photo',
      localUri: 'media/original',
      thumbUri: 'media/thumb',
      captureTs: 0,
      sizeBytes: 0,
    })
  );

async function sweep() {
  await sweepMediaFiles(db, files);
  return (await files.list('media')).sort();
}

test('a sweep leaves exactly the files that rows name', async () => {
  await addRow();
  expect(await sweep()).toEqual(['media/original', 'media/thumb']);
  await db.write((tx) => tx.run('UPDATE media_items SET offloaded = 1'));
  expect(await sweep()).toEqual(['media/thumb']);
  await db.write((tx) => deleteTrip(tx, tripId));
  expect(await sweep()).toEqual([]);
  await expect(addRow()).rejects.toThrow('The trip was deleted.');
});

test('a sweep spares the files of an add that has no row yet', async () => {
  void holdingMediaFiles(async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await addRow();
  });
  expect(await sweep()).toEqual(['media/original', 'media/thumb']);
});
