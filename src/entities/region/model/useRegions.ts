import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/shared/db/useStored';

import type { Atlas } from '../lib/atlas';
import { bundledAtlas } from '../lib/bundledAtlas';
import { REGIONS_TOPIC, type RegionVisit } from '../lib/region';
import { readVisits } from '../lib/visitStore';

export function useAtlas<T>(
  key: readonly string[],
  read: (atlas: Atlas) => Promise<T>
): UseQueryResult<T> {
  return useQuery({
    queryKey: ['atlas', ...key],
    queryFn: () => read(bundledAtlas()),
    structuralSharing: false,
  });
}

export function useVisits(): UseQueryResult<RegionVisit[]> {
  return useStored([REGIONS_TOPIC, 'visits'], readVisits);
}
