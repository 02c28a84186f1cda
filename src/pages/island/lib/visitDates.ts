import type { Atlas } from '@/entities/region/lib/atlas';
import { readStay, type Stay } from '@/features/recording/lib/stay';
import { firstRow, type SqlReader } from '@/shared/db/sql';
import type { LocalMoment } from '@/shared/format/dates';
import type { LatLon } from '@/shared/geo/sphere';
import { utcOffsetMinAt } from '@/shared/time/zones';

type VisitEnd = LatLon & { ts: number };

export type VisitEnds<End = VisitEnd> = Record<'first' | 'last', End>;

/** Until the backlog is worked off, a pass may have lost points. The nearest in time then gives the place. */
function readEnd(
  reader: SqlReader,
  regionId: string,
  column: 'firstTs' | 'lastTs'
): Promise<VisitEnd | null> {
  const isInPass =
    'p.segmentId = pass.segmentId AND accepted = 1 AND p.id BETWEEN fromPointId AND toPointId';
  return firstRow(
    reader,
    `SELECT lat, lon, ${column} AS ts FROM (
       SELECT * FROM region_passes pass WHERE regionId = ? AND EXISTS (SELECT 1 FROM points p WHERE ${isInPass})
       ORDER BY ${column} ${column === 'lastTs' ? 'DESC' : 'ASC'} LIMIT 1) pass
     CROSS JOIN points p ON ${isInPass} ORDER BY abs(p.ts - ${column}) LIMIT 1`,
    [regionId]
  );
}

export async function readVisitEnds(
  reader: SqlReader,
  regionId: string
): Promise<VisitEnds | null> {
  const first = await readEnd(reader, regionId, 'firstTs');
  const last = await readEnd(reader, regionId, 'lastTs');
  return first && last && { first, last };
}

export async function readStayIn(
  reader: SqlReader,
  atlas: Atlas,
  regionId: string
): Promise<Stay | null> {
  const stay = await readStay(reader);
  const [place] = stay ? await atlas.placesOf([stay]) : [];
  return place?.[0].id === regionId ? stay : null;
}

/** An area can span time zones, so each end is read by the clocks at its own point. */
export function datesOf(
  { first, last }: VisitEnds,
  stay: Stay | null
): VisitEnds<LocalMoment> {
  const momentOf = (end: VisitEnd) => ({
    ts: end.ts,
    utcOffsetMin: utcOffsetMinAt(end, end.ts),
  });
  return {
    first: momentOf(first),
    last: momentOf(stay && stay.ts > last.ts ? stay : last),
  };
}
