import { useEffect, useState } from 'react';

import type { DrawnPath } from '@/entities/trip/ui/RouteLayers';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { whenVisible } from '@/shared/react/whenVisible';
import { tell } from '@/shared/ui/dialog';
import { explainError } from '@/shared/ui/useAction';

import { followRoute } from '../lib/reading/followRoute';

/** Every point of a trip, kept up to date. Null until loaded; a null id loads nothing. */
export function useTripPath(tripId: number | null): DrawnPath | null {
  const db = useDatabase();
  const [loaded, setLoaded] = useState<DrawnPath & { tripId: number }>();
  useEffect(() => {
    if (tripId === null) return;
    return followRoute(db, tripId, {
      onPath: whenVisible((path) =>
        setLoaded({ tripId, path, pointCount: path.pointCount })
      ),
      onError: (error) =>
        void tell('Could not load the route', explainError(error)),
    });
  }, [db, tripId]);
  return loaded?.tripId === tripId ? loaded : null;
}
