import type { LocalMoment } from '@/shared/format/dates';

import { needsJoining } from './shaping/gaps';
import type { Survey } from './shaping/surveyTrack';
import type { Import } from './storing/importStore';
import type { Outing } from './storing/outings';

/** Why a track starts without its tick, or makes no card. */
export type Standing =
  | 'new'
  /** Its card stays, while its points are replaced. */
  | 'keepsCard'
  /** An earlier track of these files is the same activity. */
  | 'repeated'
  | 'isTrip'
  | 'isStored'
  | 'planned';

export interface PreviewTrack extends Omit<Survey, 'lines' | 'batches'> {
  importId: number;
  trackNo: number;
  name: string;
  pointCount: number;
  /** Null for a track with no times. */
  start: LocalMoment | null;
  /** Null for a track that can never be a card. */
  outing: Outing | null;
  standing: Standing;
  /** For one that is repeated, the earlier track. */
  original?: PreviewTrack;
}

export interface PreviewFile {
  importId: number;
  name: string;
  tracks: PreviewTrack[];
  skippedCount: number;
  /** The import of these same points, which this one replaces. */
  replaces: Import | null;
}

/** A file that was passed over, chosen or inside an archive. */
export interface Problem {
  name: string;
  title: string;
  detail: string;
}

/** The chosen files as read. Their points wait unseen in the database. */
export interface Preview {
  files: PreviewFile[];
  problems: Problem[];
}

export interface Choices {
  ticked: ReadonlySet<PreviewTrack>;
  joinsGaps: boolean;
  addsTrips: boolean;
}

const LEFT_OUT: Standing[] = ['isTrip', 'isStored', 'planned'];

export const tracksOf = ({ files }: Preview): PreviewTrack[] =>
  files.flatMap(({ tracks }) => tracks);

/** Oldest first, since an archive's own order means nothing. Those with no times come last. */
export const inDateOrder = (tracks: PreviewTrack[]): PreviewTrack[] =>
  [...tracks].sort(
    (a, b) =>
      (a.start?.ts ?? Number.MAX_VALUE) - (b.start?.ts ?? Number.MAX_VALUE)
  );

export function startingChoices(preview: Preview): Choices {
  const ticked = tracksOf(preview).filter(
    ({ standing }) => !LEFT_OUT.includes(standing)
  );
  return {
    ticked: new Set(ticked),
    joinsGaps: ticked.some(needsJoining),
    addsTrips: true,
  };
}

/** Whether it would become a new card, if it is ticked and trips are added. */
export function makesCard(track: PreviewTrack, { ticked }: Choices): boolean {
  const { outing, standing, original } = track;
  if (!outing || standing === 'isTrip' || standing === 'keepsCard')
    return false;
  return !original || !ticked.has(original);
}
