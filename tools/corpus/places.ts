import assert from 'node:assert/strict';

import type { RegionVisit } from '@/entities/region/lib/region';
import { readVisits } from '@/entities/region/lib/visitStore';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import type { LatLon } from '@/shared/geo/sphere';
import { atlas } from '@tools/support/boundaryFiles';
import { fixAt } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { readJson, type Suite } from './suite';

interface Expected extends LatLon {
  name: string;
  country: string;
  subdivision: string | null;
  local: string | null;
}

/** Japan's borders come from a 1 km grid. */
const ALLOWED_WRONG_LOCALS = 1;

async function visit(place: LatLon): Promise<RegionVisit[]> {
  const journal = await openJournal();
  await journal.recordTrip([fixAt(0, 0, 0, place)]);
  await catchUpRegions(journal.db, atlas);
  return journal.db.read(readVisits).finally(() => journal.db.close());
}

export const places: Suite = (folder) => {
  const all = readJson<Expected[]>(`${folder}/places.json`);
  const locals = all.filter(({ local }) => local);
  return [
    ...all.map((expected) => ({
      name: `places/${expected.name}`,
      async run() {
        const [country, subdivision] = await visit(expected);
        assert.equal(country?.id, expected.country);
        assert(
          subdivision?.name.includes(expected.subdivision ?? ''),
          `the subdivision is ${subdivision?.name}`
        );
      },
    })),
    {
      name: 'places/local areas',
      async run() {
        const wrong: string[] = [];
        for (const expected of locals) {
          const [, , local] = await visit(expected);
          if (local?.id !== `${expected.country}-${expected.local}`)
            wrong.push(`${expected.name} is in ${local?.name}`);
        }
        assert(wrong.length <= ALLOWED_WRONG_LOCALS, wrong.join('; '));
        const score = `${locals.length - wrong.length} of ${locals.length} right`;
        return [score, ...wrong].join('; ');
      },
    },
  ];
};
