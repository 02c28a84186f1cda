import { isLocal, type Place, type RegionLevel } from './region';

export const LEVEL_PLURALS: Record<RegionLevel, string> = {
  country: 'countries and regions',
  state: 'states',
  county: 'counties',
  prefecture: 'prefectures',
  municipality: 'municipalities',
};

const MOST_NAMED = 3;
const MOST_LETTERS = 30;

const distinct = <T>(items: T[]): T[] => [...new Set(items)];

/** Long names are counted sooner, so that the line fits a phone. */
function listOf(names: string[]): string {
  const fits = (count: number) =>
    names.slice(0, count).join(', ').length <= MOST_LETTERS;
  if (
    names.length < MOST_NAMED ||
    (names.length === MOST_NAMED && fits(MOST_NAMED))
  )
    return names.join(', ');
  const named = fits(MOST_NAMED - 1) ? MOST_NAMED - 1 : 1;
  return `${names.slice(0, named).join(', ')} and ${names.length - named} more`;
}

/** A short line, such as "Shibuya, Minato · Tokyo". A longer trip is told in larger regions. */
export function describePlaces(places: readonly Place[]): string {
  const regions = distinct(places.flat().map(({ id }) => id)).map((id) =>
    places.flat().find((region) => region.id === id)!
  );
  const levels = [
    regions.filter(isLocal),
    regions.filter(({ parentId, countryCode }) => parentId === countryCode),
    regions.filter(({ level }) => level === 'country'),
  ].filter((level) => level.length > 0);
  // Naming two counties out of forty says less than naming their states.
  while (levels[1]?.length > 1 && levels[0].length > MOST_NAMED) levels.shift();
  return distinct(
    levels.slice(0, 2).map((level) => listOf(level.map(({ name }) => name)))
  ).join(' · ');
}
