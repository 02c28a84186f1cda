import type { Atlas } from '@/entities/region/lib/atlas';
import { REGIONS_TOPIC } from '@/entities/region/lib/region';
import type { Database, Transaction } from '@/shared/db/database';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import { createPace } from '@/shared/time/pace';

const hasOnlyOtherNames = (stored: string | undefined, { version }: Atlas) =>
  stored !== version && stored?.split('.')[0] === version.split('.')[0];

/** With other shapes any answer may differ. */
const lookUpAgain = (tx: Transaction): Promise<void> =>
  tx.exec(`
    DELETE FROM region_visits; DELETE FROM region_passes; DELETE FROM region_cells;
    DELETE FROM region_backlog; INSERT INTO region_backlog SELECT id, 0 FROM segments`);

async function readVersion(reader: SqlReader): Promise<string | undefined> {
  const sql = 'SELECT version FROM region_boundaries';
  return (await firstRow<{ version: string }>(reader, sql))?.version;
}

const readCountries = (reader: SqlReader): Promise<{ id: string }[]> =>
  reader.all('SELECT id FROM region_visits WHERE parentId IS NULL');

/** Reads the files that `adoptBoundaries` will need, so that it does not hold the database meanwhile. */
export async function prepareToAdopt(
  db: Database,
  atlas: Atlas
): Promise<void> {
  if (!hasOnlyOtherNames(await db.read(readVersion), atlas)) return;
  const pace = createPace();
  for (const { id } of await db.read(readCountries)) {
    await atlas.interiorAround(id);
    await pace();
  }
}

async function renameVisits(tx: Transaction, atlas: Atlas): Promise<void> {
  for (const country of await readCountries(tx)) {
    const { rows, placeOf } = await atlas.interiorAround(country.id);
    const names = rows.map(([id, name]) => [id, name]);
    names.push([country.id, placeOf(country.id)[0].name]);
    await tx.run(
      `UPDATE region_visits SET name = value ->> 1
       FROM json_each(?) WHERE region_visits.id = value ->> 0`,
      [JSON.stringify(names)]
    );
  }
}

/** Brings what was stored with other boundaries, as before an update or in a backup, in line with these. */
export async function adoptBoundaries(
  tx: Transaction,
  atlas: Atlas
): Promise<void> {
  const stored = await readVersion(tx);
  if (stored === atlas.version) return;
  if (hasOnlyOtherNames(stored, atlas)) await renameVisits(tx, atlas);
  else await lookUpAgain(tx);
  await tx.exec(
    'DELETE FROM region_boundaries; UPDATE trips SET placeIsStale = 1'
  );
  await tx.run('INSERT INTO region_boundaries VALUES (?)', [atlas.version]);
  tx.changed(REGIONS_TOPIC);
}
