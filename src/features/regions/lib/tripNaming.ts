import type { Atlas } from '@/entities/region/lib/atlas';
import { decodeRoute } from '@/entities/trip/lib/routePieces';
import { TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { type Database } from '@/shared/db/database';
import { haversineM, unwrapLon, type LatLon } from '@/shared/geo/sphere';
import { createPace } from '@/shared/time/pace';

/** A trip that stays nearer its start is named after that, whatever border it crosses. */
const AWAY_M = 5000;
/** How many corners are tried for one that is on land, such as on a ferry trip. */
const MOST_LOOKUPS = 20;
const TRIPS_PER_STEP = 50;

type Route = Pick<Trip, 'id' | 'routePolyline'>;
type TitlePlace = Pick<Trip, 'placeName' | 'placeIsAway'>;

async function firstOnLand(atlas: Atlas, corners: LatLon[]) {
  const stride = Math.ceil(corners.length / MOST_LOOKUPS);
  for (let index = 0; index < corners.length; index += stride) {
    const [place] = await atlas.placesOf([corners[index]]);
    if (place) return place;
  }
  return null;
}

/** The area in which a route starts, or for a longer one the farthest. Abroad, it is the country. */
async function findTitlePlace(
  atlas: Atlas,
  routePolyline: string
): Promise<TitlePlace> {
  const corners = decodeRoute(routePolyline).flatMap(({ coordinates }) =>
    coordinates.map(([lon, lat]) => ({ lat, lon: unwrapLon(lon, 0) }))
  );
  const farthestFirst = corners
    .map((corner) => ({ corner, awayM: haversineM(corners[0], corner) }))
    .filter(({ awayM }) => awayM >= AWAY_M)
    .sort((a, b) => b.awayM - a.awayM)
    .map(({ corner }) => corner);
  const home = await firstOnLand(atlas, corners);
  const far = await firstOnLand(atlas, farthestFirst);
  if (!far || far[0].id === home?.[0].id)
    return { placeName: home?.[0].name ?? null, placeIsAway: 0 };
  const isAbroad = home && far[0].countryCode !== home[0].countryCode;
  return { placeName: far[isAbroad ? far.length - 1 : 0].name, placeIsAway: 1 };
}

/** Names a few of the finished trips whose route is new or changed, and says whether more may be left. */
export async function nameSomeTrips(
  db: Database,
  atlas: Atlas
): Promise<boolean> {
  const routes = await db.read((reader) =>
    reader.all<Route>(
      `SELECT id, routePolyline FROM trips WHERE placeIsStale AND state = 'finished'
       ORDER BY startTs DESC LIMIT ${TRIPS_PER_STEP}`
    )
  );
  if (routes.length === 0) return false;
  const pace = createPace();
  const named: (Route & TitlePlace)[] = [];
  for (const route of routes) {
    named.push({
      ...route,
      ...(await findTitlePlace(atlas, route.routePolyline)),
    });
    await pace();
  }
  await db.write(async (tx) => {
    // A route that changed meanwhile stays stale.
    await tx.run(
      `UPDATE trips SET placeName = value ->> 'placeName', placeIsAway = value ->> 'placeIsAway', placeIsStale = 0
       FROM json_each(?) WHERE trips.id = value ->> 'id' AND routePolyline = value ->> 'routePolyline'`,
      [JSON.stringify(named)]
    );
    tx.changed(TRIPS_TOPIC);
  });
  return routes.length === TRIPS_PER_STEP;
}
