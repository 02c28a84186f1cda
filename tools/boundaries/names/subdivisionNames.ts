import type { AreaFile } from '@/entities/region/lib/boundaryFormat';
import { createLayer } from '@/entities/region/lib/layer';

import { readInputJson } from '../inputs';
import type { Subdivision } from '../subdivisions';
import { chooseNames } from './chooseNames';
import { surveyContents, type GeoNames } from './geoNames';
import { MENDED_NAMES } from './mendedNames';
import type { CheckedName } from './spelling';

interface Cldr {
  subdivisions: {
    localeDisplayNames: { subdivisions: Record<string, string | undefined> };
  };
}

const GOVERNING_BODY =
  / (Community Development Council|Regional Corporation|state)$/;

/** A country's only subdivision has the country's name. */
export function nameSubdivisions(
  countries: readonly CheckedName[],
  subdivisions: readonly Subdivision[],
  { areas, arcs }: AreaFile,
  geoNames: GeoNames
): CheckedName[] {
  const codedNames = readInputJson<Cldr>(
    'cldr-subdivisions-full/subdivisions/en/en.json'
  ).subdivisions.localeDisplayNames.subdivisions;

  return Object.entries(areas).flatMap(([countryCode, rows]) => {
    if (rows.length === 1)
      return {
        ...countries.find(({ id }) => id === countryCode)!,
        id: rows[0][0],
      };
    const family = subdivisions
      .filter(({ area }) => area.properties.parentId === countryCode)
      .map(({ source }) => source);
    const layer = createLayer(rows, arcs);
    const contentsOf = surveyContents(geoNames, countryCode, layer);
    // A code that several share is their parent's.
    const codedName = (code: string) =>
      family.filter((other) => other.iso_3166_2 === code).length === 1
        ? codedNames[code.replace('-', '').toLowerCase()]
        : undefined;
    return chooseNames(
      family.map((source) => ({
        ...contentsOf(source.adm1_code),
        id: source.adm1_code,
        english: source.name_en.replace(GOVERNING_BODY, ''),
        local: source.name,
        linked: source.gn_name,
        coded: codedName(source.iso_3166_2),
        mended: MENDED_NAMES[source.adm1_code],
        kind: source.type_en,
      }))
    );
  });
}
