import type { BoundaryContent } from '@/entities/region/lib/boundaryFormat';

import type { Subdivision } from '../subdivisions';
import { readGeoNames } from './geoNames';
import { nameMunicipalities } from './japaneseNames';
import { isAmong, type CheckedName } from './spelling';
import { nameSubdivisions } from './subdivisionNames';

/** The name of every region, by layer. Countries, states, counties and prefectures keep their own. */
export function checkNames(
  content: BoundaryContent,
  subdivisions: readonly Subdivision[]
): Record<string, CheckedName[]> {
  const geoNames = readGeoNames();
  const sources = new Map(
    subdivisions.map(({ source }) => [source.adm1_code, source])
  );
  const prefectureNames = [...geoNames.unitNames]
    .filter(([code]) => /^JP\.\d+$/.test(code))
    .map(([, name]) => name);
  const checked = (id: string, name: string, said: (string | undefined)[]) => ({
    id,
    name,
    isConfirmed: isAmong(name, said),
  });

  const countries = content.world.map(([id, name, subdivisionIds]) => {
    const parts = subdivisionIds.map((partId) => sources.get(partId)!);
    const said = parts.flatMap((part) => [part.admin, part.geonunit]);
    return checked(id, name, said);
  });

  return {
    Countries: countries,
    Subdivisions: nameSubdivisions(
      countries,
      subdivisions,
      content.subdivisions,
      geoNames
    ),
    'US states and counties': content.us.areas.US.map(([id, name, parent]) => {
      const code =
        parent === 'US'
          ? sources.get(id)!.postal
          : `${sources.get(parent)!.postal}.${id.slice(-3)}`;
      return checked(id, name, [geoNames.unitNames.get(`US.${code}`)]);
    }),
    'Japanese prefectures': content.japan.areas.JP.filter(
      ([, , parent]) => parent === 'JP'
    ).map(([id, name]) => checked(id, name, prefectureNames)),
    'Japanese municipalities': nameMunicipalities(geoNames),
  };
}
