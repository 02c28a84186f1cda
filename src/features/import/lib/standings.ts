import type { Database } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';
import type { Pace } from '@/shared/time/pace';

import type { PreviewFile, PreviewTrack } from './preview';
import { readEarlierImport, type Import } from './storing/importStore';
import { readOutingFrom } from './storing/outings';
import { findTwinTrip, isSameActivity } from './storing/twins';

/** The tracks that an earlier import's cards would pass to, or null if a card would be left with none. */
async function findHeirs(
  db: Database,
  earlier: Import,
  tracks: PreviewTrack[],
  pace: Pace
): Promise<PreviewTrack[] | null> {
  const heirs: PreviewTrack[] = [];
  for (let trackNo = 0; ; trackNo++) {
    const stored = await db.read((reader: SqlReader) =>
      readOutingFrom(reader, earlier.id, trackNo)
    );
    if (!stored) return heirs;
    ({ trackNo } = stored.outing);
    await pace();
    if (stored.tripId === null) continue;
    const lines = tracks[trackNo]?.outing?.lines;
    if (JSON.stringify(lines) !== JSON.stringify(stored.outing.lines))
      return null;
    heirs.push(tracks[trackNo]);
  }
}

/** Holds a file's tracks against what is stored already. */
export async function compareWithStored(
  db: Database,
  file: PreviewFile,
  fingerprint: string,
  pace: Pace
): Promise<void> {
  const earlier = await db.read((reader) =>
    readEarlierImport(reader, fingerprint)
  );
  const heirs = earlier && (await findHeirs(db, earlier, file.tracks, pace));
  if (heirs) {
    file.replaces = earlier;
    for (const track of file.tracks)
      if (track.standing === 'isStored') track.standing = 'new';
    for (const heir of heirs) heir.standing = 'keepsCard';
  }
  for (const track of file.tracks) {
    const { outing } = track;
    if (!outing || track.standing === 'keepsCard') continue;
    const tripId = await db.read((reader) => findTwinTrip(reader, outing));
    if (tripId !== null) track.standing = 'isTrip';
    await pace();
  }
}

/** Marks each track that an earlier one of the chosen files repeats. */
export async function markRepeats(
  tracks: PreviewTrack[],
  pace: Pace
): Promise<void> {
  const order = new Map(tracks.map((track, index) => [track, index]));
  const byStart = tracks
    .filter(({ outing, standing }) => outing && standing === 'new')
    .sort((a, b) => a.outing!.fromTs - b.outing!.fromTs);
  let running: PreviewTrack[] = [];
  for (const track of byStart) {
    const outing = track.outing!;
    running = running.filter(
      (other) => !other.original && other.outing!.toTs > outing.fromTs
    );
    const twin = running.find((other) => isSameActivity(other.outing!, outing));
    if (twin) {
      const [first, second] =
        order.get(twin)! < order.get(track)! ? [twin, track] : [track, twin];
      [second.standing, second.original] = ['repeated', first];
    }
    running.push(track);
    await pace();
  }
}
