import { createHash } from 'node:crypto';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSettings } from '@/entities/settings/lib/settings';
import { eraseAllData } from '@/features/erase/lib/eraseAllData';
import { createDatabase } from '@/shared/db/database';
import { migrate, NewerDatabaseError } from '@/shared/db/migrate';
import { fixAt, walkEast } from '@tools/support/fixes';
import { openNodeConnection } from '@tools/support/nodeConnection';
import { openJournal } from '@tools/support/testJournal';

import { MIGRATIONS, openStorage } from './openStorage';

let folder, file;
beforeEach(
  () =>
    (file = join(
      (folder = mkdtempSync(join(tmpdir(), 'fog-map-'))),
      'journal.db'
    ))
);
afterEach(() => rmSync(folder, { recursive: true }));

test('a file from a newer version is refused and left as it is', async () => {
  const { db } = await openJournal(file);
  await db.maintain((writer) => writer.exec('PRAGMA user_version = 999'));
  await db.close();
  const before = readFileSync(file);
  await expect(openJournal(file)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a damaged file is refused and left as it is', async () => {
  writeFileSync(file, 'years of trips'.repeat(100));
  await expect(openJournal(file)).rejects.toThrow('not a database');
  expect(readFileSync(file, 'utf8')).toBe('years of trips'.repeat(100));
});

test('a failed job is rolled back and tells no one, and urgent jobs go first', async () => {
  const { db } = await openJournal();
  const told = [];
  db.subscribe((changes) => told.push(...changes.keys()));
  const job = (name) => async (tx) => {
    await tx.run('INSERT INTO settings VALUES (?, 1)', [name]);
    tx.changed(name);
    if (name === 'failing') throw new Error('No');
  };
  await Promise.allSettled([
    db.write(job('failing')),
    db.write(job('slow')),
    db.write(job('fix'), { urgent: true }),
  ]);
  expect(
    await db.read((reader) => reader.all('SELECT name FROM settings'))
  ).toEqual([{ name: 'fix' }, { name: 'slow' }]);
  expect(told).toEqual(['fix', 'slow']);
});

test('erasing leaves no coordinate or cell in the file or its log, and records no more', async () => {
  const journal = await openJournal(file);
  const fixes = walkEast(0, 400);
  await journal.at(fixes[0].ts).setEveryday('on');
  await journal.recordTrip(fixes.slice(0, 200));
  await journal.recorder.start();
  await journal.deliver(fixes.slice(200));
  const latBytes = Buffer.alloc(8);
  latBytes.writeDoubleBE(fixes[0].lat);
  const traces = () => {
    const bytes = Buffer.concat(
      readdirSync(folder).map((name) => readFileSync(join(folder, name)))
    );
    return [latBytes, '48.137', 'u281z'].map((trace) => bytes.includes(trace));
  };
  expect(traces()).toEqual([true, true, true]);

  await eraseAllData(journal.db, async () => {});
  await journal.deliver([fixAt(410, 615)]);
  expect(traces()).toEqual([false, false, false]);
});

test('released migrations never change, because users’ files have had them', () => {
  const released = [
    '1a3a7238b813',
    'a0ed780430b7',
    'fd46c9abc55a',
    '470a736d7745',
    '5405dd432a11',
    '033d797a24ce',
    'a0e73eacc3bc',
    '8e607bc01ebc',
    '53f054903b31',
    'd59c348c0556',
    'ded2a82d8d75',
    'c22c932aa768',
  ];
  const digests = MIGRATIONS.map((sql) =>
    createHash('sha256').update(sql).digest('hex').slice(0, 12)
  );
  expect(digests.slice(0, released.length)).toEqual(released);
});

test('a file from each earlier version is brought up to date with its rows', async () => {
  for (let version = 1; version < MIGRATIONS.length; version += 1) {
    const connection = openNodeConnection();
    await migrate(createDatabase(connection), MIGRATIONS.slice(0, version));
    await connection.exec(
      "INSERT INTO settings VALUES ('units', '\"imperial\"')"
    );
    const db = await openStorage(connection);
    expect((await db.read(readSettings)).units).toBe('imperial');
    expect(await connection.all('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  }
});
