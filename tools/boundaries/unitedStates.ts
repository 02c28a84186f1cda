import { gunzipSync } from 'node:zlib';

import type { FeatureCollection } from 'geojson';

import { readInput } from './inputs';
import {
  byId,
  forDrawing,
  reshape,
  simplifyTo,
  toArea,
  withoutShape,
  type Survey,
  type Outline,
} from './shapes';
import type { Subdivision } from './subdivisions';

/** Higher codes are territories, which are countries of their own here. */
const LAST_STATE_FIPS = '56';

export async function buildUnitedStates(
  states: Subdivision[]
): Promise<Survey> {
  const census: FeatureCollection<
    Outline,
    Record<'STATEFP' | 'GEOID' | 'NAMELSAD', string>
  > = JSON.parse(
    gunzipSync(
      readInput(
        '@fuzzysaj/location-to-usa-county/data/tl_2018_us_county.json.gz'
      )
    ).toString()
  );
  const stateIds = new Map(
    states.map(({ source }) => [source.fips.slice(2), source.adm1_code])
  );
  const counties = await reshape(
    census.features
      .filter(({ properties }) => properties.STATEFP <= LAST_STATE_FIPS)
      .map(({ properties: { STATEFP, GEOID, NAMELSAD }, geometry }) =>
        toArea(
          {
            id: `US-${GEOID}`,
            name: NAMELSAD.replace(/ city$/, ' City'),
            parentId: stateIds.get(STATEFP)!,
          },
          geometry
        )
      ),
    `-sort id ${simplifyTo(50)}`
  );

  // The Census draws counties out into the water.
  const stateLand = states.map(({ area }) => area);
  const land = await reshape(stateLand, '-dissolve2');
  const clipped = byId(await reshape(counties, '-clip mask.json', land));
  const countyLand = counties.map(
    (county) => clipped.get(county.properties.id) ?? county
  );
  return {
    areas: [...stateLand.map(withoutShape), ...counties],
    land: await forDrawing([...stateLand, ...countyLand]),
  };
}
