import { RoutePath } from '@/entities/trip/lib/routePath';
import type { Database } from '@/shared/db/database';
import { createPace } from '@/shared/time/pace';

import { routeTopic } from '../footprint';
import { readRoutePage, ROUTE_PAGE_POINTS } from './pointReader';

/** Loads a trip's points a page at a time, then reads only what each commit changed. */
export function followRoute(
  db: Database,
  tripId: number,
  listener: { onPath(path: RoutePath): void; onError(error: unknown): void }
): () => void {
  let path = new RoutePath();
  let changedFromTs = Infinity;
  let reading = false;
  let stopped = false;

  async function catchUp(): Promise<void> {
    if (reading) return;
    reading = true;
    const pace = createPace();
    try {
      for (let more = true; more && !stopped;) {
        const page = await db.read((reader) => {
          // The screen keeps the old one until all of the new is there.
          if (changedFromTs < (path.first?.ts ?? -Infinity))
            path = new RoutePath();
          path.dropFrom(changedFromTs);
          changedFromTs = Infinity;
          return readRoutePage(reader, tripId, path.last);
        });
        path.append(page);
        if (page.length === ROUTE_PAGE_POINTS) await pace();
        more = page.length === ROUTE_PAGE_POINTS || changedFromTs < Infinity;
      }
      if (!stopped) listener.onPath(path);
    } catch (error) {
      if (!stopped) listener.onError(error);
    } finally {
      reading = false;
    }
  }

  const unsubscribe = db.subscribe((changes) => {
    const times = changes.get(routeTopic(tripId));
    if (!times) return;
    changedFromTs = Math.min(changedFromTs, ...times);
    void catchUp();
  });
  void catchUp();
  return () => {
    stopped = true;
    unsubscribe();
  };
}
