import { offsetBy } from '@/shared/geo/sphere';
import {
  draw,
  ON_180,
  openDb,
  OSLO,
  partOf,
  speckle,
  viewAt,
  walk,
} from '@tools/support/fogScenes';

import { FULL_FOG } from './fogShape';
import { createFogWatch } from './fogWatch';
import { restoreFog } from '../storing/fogWriter';

async function watchOslo() {
  const db = await openDb();
  await walk(db, 1, [offsetBy(OSLO, -100, 900), offsetBy(OSLO, 100, 900)]);
  const pictures = [];
  const errors = [];
  const watch = createFogWatch(
    db,
    (picture) => pictures.push(picture),
    (error) => errors.push(error)
  );
  watch.start();
  const viewport = viewAt(OSLO, 14);
  watch.show(viewport);
  const latest = async () => {
    await db.read(async () => {});
    await watch.whenDrawn();
    return pictures.at(-1);
  };
  return {
    db,
    watch,
    viewport,
    pictures,
    errors,
    latest,
    first: await latest(),
  };
}

test('equals a fresh drawing after additions and removals', async () => {
  const { db, viewport, latest, first } = await watchOslo();
  await walk(db, 2, [OSLO, offsetBy(OSLO, 300, -500)]);
  expect(await latest()).toEqual(await draw(db, viewport));
  expect(await latest()).not.toEqual(first);
  await db.write((tx) =>
    restoreFog(tx, [{ segmentId: 2, fromPointId: 0 }], async () => [])
  );
  expect(await latest()).toEqual(first);
});

test('traces again only the tiles that changed', async () => {
  const { db, latest, first } = await watchOslo();
  await walk(db, 2, [offsetBy(OSLO, 5000, 0)]);
  expect((await latest()).shape).toBe(first.shape);
  await walk(db, 3, [offsetBy(OSLO, 0, -900)]);
  const puffs = new Set(partOf((await latest()).shape, 'puff'));
  const firstPuffs = partOf(first.shape, 'puff');
  expect(puffs.size).toBeGreaterThan(firstPuffs.length);
  expect(firstPuffs.filter((puff) => !puffs.has(puff))).toEqual([]);
});

test('forgets everything on a change with no keys', async () => {
  const { db, latest } = await watchOslo();
  await db.write(async (tx) => {
    await tx.exec('DELETE FROM fog_tiles');
    tx.changed('fog');
  });
  expect(await latest()).toEqual({
    shape: FULL_FOG,
    exploredM2: 0,
    exploredShare: 0,
  });
});

test('draws nothing while hidden, and only the newest view on return', async () => {
  const { db, watch, viewport, pictures, latest } = await watchOslo();
  watch.show(null);
  await walk(db, 2, [OSLO]);
  await latest();
  expect(pictures).toHaveLength(1);
  watch.show(viewAt(ON_180, 3));
  watch.show(viewport);
  expect(await latest()).toEqual(await draw(db, viewport));
  expect(pictures).toHaveLength(2);
});

test('a change that commits while a view is being traced is drawn too', async () => {
  const { db, watch, latest } = await watchOslo();
  await speckle(db, OSLO, 120, 0.3, 1);
  await latest();
  const viewport = viewAt(OSLO, 12);
  watch.show(viewport);
  await db.read(async () => {});
  await walk(db, 2, [offsetBy(OSLO, 0, -4000), offsetBy(OSLO, 300, -4500)]);
  expect(await latest()).toEqual(await draw(db, viewport));
});

test('reports a failed read, and draws again at the next move', async () => {
  const { db, watch, pictures, errors, latest } = await watchOslo();
  await db.maintain((writer) =>
    writer.exec('ALTER TABLE fog_tiles RENAME TO away')
  );
  watch.show(viewAt(OSLO, 5));
  await latest();
  await db.maintain((writer) =>
    writer.exec('ALTER TABLE away RENAME TO fog_tiles')
  );
  watch.show(viewAt(OSLO, 5));
  await latest();
  expect([errors.length, pictures.length]).toEqual([1, 2]);
});
