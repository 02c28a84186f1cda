import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { REGIONS_TOPIC } from '@/entities/region/lib/region';
import { TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { readTrip, TRIPS_PER_PAGE } from '@/entities/trip/lib/tripStore';
import { useFinishedTrips } from '@/entities/trip/model/useTrips';
import { useDatabase } from '@/shared/db/DatabaseContext';
import type { Formats } from '@/shared/format/measures';

import {
  buildIndex,
  findTrips,
  readListed,
  readPlaceNames,
  type Listed,
} from '../lib/search';

export interface TripList {
  /** As many as have been read. Undefined before the first. */
  trips: Trip[] | undefined;
  /** All that a search found. Undefined when there is none. */
  matches: Listed[] | undefined;
  hasFailed: boolean;
  retry(): void;
  readMore(): void;
}

/** The index is read only once somebody searches. */
function useMatches(query: string, formats: Formats) {
  const db = useDatabase();
  const enabled = query !== '';
  const listed = useQuery({
    queryKey: [TRIPS_TOPIC, 'listed'],
    queryFn: () => db.read(readListed),
    enabled,
  });
  const places = useQuery({
    queryKey: [REGIONS_TOPIC, 'of-every-trip'],
    queryFn: () => db.read(readPlaceNames),
    enabled,
  });
  const index = useMemo(
    () =>
      listed.data &&
      places.data &&
      buildIndex(listed.data, places.data, formats),
    [listed.data, places.data, formats]
  );
  const matches = useMemo(
    () => (enabled && index ? findTrips(index, query) : undefined),
    [enabled, index, query]
  );
  return { matches, reads: [listed, places] };
}

function useTripsOf(matches: Listed[] | undefined) {
  const db = useDatabase();
  const ids = matches?.map(({ id }) => id);
  return useInfiniteQuery({
    queryKey: [TRIPS_TOPIC, 'found', ids?.join()],
    queryFn: ({ pageParam: from }) =>
      db.read((reader) =>
        Promise.all(
          ids!
            .slice(from, from + TRIPS_PER_PAGE)
            .map((id) => readTrip(reader, id))
        )
      ),
    initialPageParam: 0,
    getNextPageParam: (_page, _pages, from) =>
      from + TRIPS_PER_PAGE < (ids?.length ?? 0)
        ? from + TRIPS_PER_PAGE
        : undefined,
    select: keepExisting,
    placeholderData: keepPreviousData,
    enabled: ids !== undefined,
    gcTime: 0,
  });
}

const keepExisting = ({ pages }: { pages: (Trip | null)[][] }) =>
  pages.flat().filter((trip) => trip !== null);

/** Every finished trip, or those that the query finds, a page at a time. */
export function useTripList(query: string, formats: Formats): TripList {
  const all = useFinishedTrips();
  const { matches, reads } = useMatches(query.trim(), formats);
  const found = useTripsOf(matches);
  const shown = matches ? found : all;
  const failed = [shown, ...(query.trim() ? reads : [])].filter(
    ({ isError }) => isError
  );
  return {
    trips: shown.data,
    matches,
    hasFailed: failed.length > 0,
    retry: () => failed.forEach(({ refetch }) => void refetch()),
    readMore: () =>
      void (shown.hasNextPage && !shown.isFetching && shown.fetchNextPage()),
  };
}
