// Usage: node tools/run.mjs tools/boundaries/accuracy.ts
// Looks up every GeoNames town in the bundled boundaries.
import { createAtlas } from '@/entities/region/lib/atlas';
import { isIsland, type Place } from '@/entities/region/lib/region';
import { readBoundaryFile } from '@tools/support/boundaryFiles';

import { installInputs } from './inputs';
import { readGeoNames, type Town } from './names/geoNames';

type Found = Town & { place: Place | null };

function report(
  what: string,
  towns: Found[],
  isRight: (town: Found) => boolean
): void {
  const misses = new Map<string, number>();
  const wrong = towns.filter((town) => !isRight(town));
  for (const { country, place } of wrong) {
    const kind = `${country} as ${place?.[0].countryCode}`;
    misses.set(kind, (misses.get(kind) ?? 0) + 1);
  }
  const commonest = [...misses].sort((a, b) => b[1] - a[1]).slice(0, 12);
  const percent = (100 * (1 - wrong.length / towns.length)).toFixed(2);
  console.log(`${what}: ${percent}% of ${towns.length}`);
  console.log(`  ${commonest.map((miss) => miss.join(': ')).join(', ')}`);
}

async function main(): Promise<void> {
  installInputs();
  const { towns } = readGeoNames();
  const places = await createAtlas(readBoundaryFile).placesOf(towns);
  const found = towns.map((town, index) => ({ ...town, place: places[index] }));
  report(
    'Right country',
    found,
    ({ place, country }) => place?.[0].countryCode === country
  );
  report('Has an island', found, ({ place }) => !!place && isIsland(place[0]));
  report(
    'Right US county',
    // GeoNames has Connecticut's planning regions in place of its counties.
    found.filter(({ country, admin1 }) => country === 'US' && admin1 !== 'CT'),
    ({ place, admin2 }) => place?.[0].id.slice(5) === admin2
  );
}

void main();
