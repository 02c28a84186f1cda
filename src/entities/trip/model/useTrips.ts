import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';

import { OPEN_TRIP_TOPIC, TRIPS_TOPIC, type Trip } from '../lib/trip';
import {
  readFinishedTrips,
  readOpenTrip,
  TRIPS_PER_PAGE,
} from '../lib/tripStore';

export function useOpenTrip(): UseQueryResult<Trip | null> {
  return useStored([OPEN_TRIP_TOPIC], readOpenTrip);
}

export function useFinishedTrips(): UseInfiniteQueryResult<Trip[]> {
  const db = useDatabase();
  return useInfiniteQuery({
    queryKey: [TRIPS_TOPIC, 'list'],
    queryFn: ({ pageParam }) =>
      db.read((reader) => readFinishedTrips(reader, pageParam)),
    initialPageParam: undefined as Trip | undefined,
    getNextPageParam: (page) =>
      page.length === TRIPS_PER_PAGE ? page.at(-1) : undefined,
    select: flattenPages,
  });
}

const flattenPages = ({ pages }: { pages: Trip[][] }) => pages.flat();
