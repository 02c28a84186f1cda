/** A region was visited for the first time or no longer is, or a visit changed. */
export const REGIONS_TOPIC = 'regions';

/** Points were stored or removed, and their regions are yet to follow. */
export const BACKLOG_TOPIC = 'region-backlog';

/** The user is waiting for regions, so the backlog is worked off now. */
export const REGIONS_WANTED_TOPIC = 'regions-wanted';

export type RegionLevel =
  'country' | 'state' | 'county' | 'prefecture' | 'municipality';

export interface Region {
  id: string;
  level: RegionLevel;
  parentId: string | null;
  name: string;
  countryCode: string;
}

export interface RegionVisit extends Region {
  firstTs: number;
  lastTs: number;
  /** Geohash-8 cells in which a point lies. */
  cellCount: number;
}

/** The regions that hold a point: the smallest first, the country last. */
export type Place = readonly Region[];

/** The countries that have a level below their subdivisions. */
export const LOCAL_LAYERS: Partial<
  Record<
    string,
    { file: 'us' | 'japan'; subdivision: RegionLevel; local: RegionLevel }
  >
> = {
  US: { file: 'us', subdivision: 'state', local: 'county' },
  JP: { file: 'japan', subdivision: 'prefecture', local: 'municipality' },
};

/** The District of Columbia is shown, but is neither a state nor a county. */
const UNCOUNTED_IDS = ['USA-3556', 'US-11001'];

export const isCounted = (id: string): boolean => !UNCOUNTED_IDS.includes(id);

export const isLocal = ({ level }: Region): boolean =>
  level === 'county' || level === 'municipality';

/** Where a country has no local level, its subdivisions are the islands. */
export const isIsland = (region: Region): boolean =>
  region.countryCode in LOCAL_LAYERS
    ? isLocal(region)
    : region.level !== 'country';
