import { statSync } from 'node:fs';
import { join } from 'node:path';

import { openStorage } from '@/app/storage/openStorage';
import { fixAt } from '@tools/support/fixes';
import { leftOver, LONG, NOW, publish } from '@tools/support/importScenes';
import { openNodeConnection } from '@tools/support/nodeConnection';
import { withTemporaryFolder } from '@tools/support/temporaryFolder';
import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { readFiles, removeImports } from '../importFiles';
import { readPastImports } from '../pastImports';
import { settleImports } from '../settleImports';
import { SPARE_BYTES } from './room';

const DRIVE = gpxOf(
  Array.from({ length: 6000 }, (_, at) => fixAt(at * 2, at * 60))
);

/** A database on a disk whose size can be set. */
const onDisk = (work) =>
  withTemporaryFolder(async (folder) => {
    const path = join(folder, 'a.db');
    const connection = openNodeConnection(path);
    const logBytes = () => statSync(`${path}-wal`).size;
    const usedBytes = () => statSync(path).size + logBytes();
    const disk = { sizeBytes: Infinity, mostLogBytes: Infinity, usedBytes };
    const db = await openStorage({
      ...connection,
      freeBytes: async () => disk.sizeBytes - usedBytes(),
      async exec(sql) {
        if (sql === 'COMMIT' && logBytes() > disk.mostLogBytes)
          throw new Error('database or disk is full');
        await connection.exec(sql.replace(/wal_checkpoint$/, '$&(TRUNCATE)'));
      },
    });
    await db.maintain((writer) =>
      writer.exec('PRAGMA wal_checkpoint(TRUNCATE)')
    );
    await work(db, disk).finally(db.close);
  });

test('an import stops while the disk still has room to record and to remove it', () =>
  onDisk(async (db, disk) => {
    const importId = await publish(db, DRIVE);
    disk.sizeBytes = disk.usedBytes() + SPARE_BYTES + 100_000;
    await expect(settleImports(db)).rejects.toThrow('disk is full');
    expect(await db.read(readPastImports)).toMatchObject([{ status: 'held' }]);
    await settleImports(db);
    await removeImports(db, [importId]);
    expect(await leftOver(db)).toEqual([]);
    expect(await db.freeBytes()).toBeGreaterThan(SPARE_BYTES / 2);
  }));

test('no file is staged on a disk that is nearly full', () =>
  onDisk(async (db, disk) => {
    disk.sizeBytes = SPARE_BYTES;
    await expect(readFiles(db, [fileOf(LONG)], NOW)).rejects.toThrow(
      'disk is full'
    );
    expect(await leftOver(db)).toEqual([]);
  }));

test('an import is removed though the write-ahead log cannot grow', () =>
  onDisk(async (db, disk) => {
    const importId = await publish(db, DRIVE);
    await settleImports(db);
    disk.mostLogBytes = 100_000;
    await removeImports(db, [importId]);
    expect(await leftOver(db)).toEqual([]);
  }));
