import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Trip } from '@/entities/trip/lib/trip';
import type { LibraryAccess, LibraryAsset } from '@/shared/photos/photoTypes';
import { tell } from '@/shared/ui/dialog';
import { useAction } from '@/shared/ui/useAction';

import { listTripDays, suggestPhotos } from '../lib/findMedia';
import { useMediaKit } from './useMediaKit';

const FINDERS = { days: listTripDays, route: suggestPhotos };

const isClosed = (access?: LibraryAccess) =>
  access === 'unasked' || access === 'refused';

export interface LibrarySearch {
  found: UseQueryResult<{ access: LibraryAccess; assets: LibraryAsset[] }>;
  /** The library is closed to the app, so there is nothing to add. */
  needsAccess: boolean;
  /** Null for a search that is too quick to report any. */
  progress: number | null;
  requestAccess(): void;
  chooseMore: { run(): void; busy: boolean };
}

/** The library is read only while the caller is mounted, and again when the app comes forward. */
export function useLibrarySearch(
  trip: Trip,
  by: keyof typeof FINDERS
): LibrarySearch {
  const kit = useMediaKit();
  const { library } = kit;
  const [progress, setProgress] = useState<number | null>(null);
  const found = useQuery({
    queryKey: ['library', by, trip.id],
    staleTime: 0,
    gcTime: 0,
    async queryFn({ signal }) {
      const access = await library.access();
      if (isClosed(access)) return { access, assets: [] };
      const assets = await FINDERS[by](kit, trip, (share) => {
        if (signal.aborted) throw new Error('The search was stopped.');
        setProgress(share);
      });
      return { access, assets };
    },
  });

  const { refetch } = found;
  const isLimited = found.data?.access === 'limited';
  // iOS answers the request for more at once, and tells of the choice later.
  useEffect(
    () => (isLimited ? library.watch(() => void refetch()) : undefined),
    [isLimited, library, refetch]
  );

  const request = useAction('Could not ask for your photos', async () => {
    await library.requestAccess();
    await refetch();
  });
  const chooseMore = useAction('Could not open your photos', async () => {
    const count = await library.chooseMore();
    await refetch();
    if (count > 0)
      void tell(
        `Could not open ${count} ${count === 1 ? 'file' : 'files'}`,
        'Only photos and videos that this browser can show can be added.'
      );
  });
  return {
    found,
    needsAccess: isClosed(found.data?.access),
    progress,
    requestAccess: request.run,
    chooseMore,
  };
}
