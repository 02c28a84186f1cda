import { everyTrack } from '@/features/export/lib/everyTrack';
import { writeGpx } from '@/features/export/lib/gpx';
import { createSettableClock } from '@tools/support/testJournal';

import { withFileLoaded } from './traceFile';

/** A fix log gives what Export GPX does. Any other file gives the tracks of Export all, in one GPX. */
export function gpxOfFile(path: string): Promise<string> {
  return withFileLoaded(path, async (db) => {
    async function* tracks() {
      for await (const [, , track] of everyTrack(db, createSettableClock()))
        yield track;
    }
    let gpx = '';
    for await (const text of writeGpx(tracks())) gpx += text;
    return gpx;
  });
}
