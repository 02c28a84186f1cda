import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { useStored } from '@/shared/db/useStored';
import { useRequired } from '@/shared/react/useRequired';

import type { Atlas } from '../lib/atlas';
import { REGIONS_TOPIC, type RegionVisit } from '../lib/region';
import { readVisits } from '../lib/visitStore';

export const AtlasContext = createContext<Atlas | null>(null);

export function useAtlas<T>(
  key: readonly string[],
  read: (atlas: Atlas) => Promise<T>
): UseQueryResult<T> {
  const atlas = useRequired(AtlasContext);
  return useQuery({
    queryKey: ['atlas', ...key],
    queryFn: () => read(atlas),
    structuralSharing: false,
  });
}

export function useVisits(): UseQueryResult<RegionVisit[]> {
  return useStored([REGIONS_TOPIC, 'visits'], readVisits);
}
