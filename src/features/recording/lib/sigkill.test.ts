import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

test('killed at 100 random moments, the trip keeps each saved batch and equals a rebuild', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'fog-map-'));
  const [script, file] = [
    join(folder, 'record.cjs'),
    join(folder, 'journal.db'),
  ];
  buildSync({
    entryPoints: ['tools/support/recordUntilKilled.ts'],
    outfile: script,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });

  let pointCount = 0;
  for (const delayMs of fc.sample(fc.noBias(fc.nat(25)), 100)) {
    const child = spawn(process.execPath, [script, file], {
      env: { ...process.env, NODE_PATH: resolve('node_modules') },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let printed = '';
    child.stdout.on('data', (text) => (printed += text));
    child.stdout.once('data', () =>
      setTimeout(() => child.kill('SIGKILL'), delayMs)
    );
    expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);

    const { db } = await openJournal(file);
    const { stored, rebuilt } = await storedAndRebuilt(db);
    const [{ lastReadTs }] = await db.read((reader) =>
      reader.all('SELECT lastReadTs FROM recorder_clock')
    );
    await db.close();
    expect(JSON.stringify(stored)).toBe(JSON.stringify(rebuilt));
    expect(stored.trips).toHaveLength(1);
    expect(lastReadTs).toBeGreaterThanOrEqual(
      Number(printed.trim().split('\n').at(-1))
    );
    pointCount = stored.trips[0].pointCount;
  }
  expect(pointCount).toBeGreaterThan(100);
  rmSync(folder, { recursive: true });
}, 600_000);
