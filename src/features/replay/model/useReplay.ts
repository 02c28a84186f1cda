import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useTripPath } from '@/entities/footprint/model/useTripPath';
import type { RoutePiece } from '@/entities/trip/lib/routePieces';
import type { TimelinePart } from '@/entities/trip/lib/timeline';
import {
  durationMs,
  type Trip,
  type TripPause,
} from '@/entities/trip/lib/trip';
import type { DrawnPath } from '@/entities/trip/ui/RouteLayers';
import { useClock } from '@/shared/time/useClock';

import { piecesOfPart } from '../lib/partOfPath';
import {
  elapsedAt,
  frameAt,
  momentAt,
  type ReplayFrame,
} from '../lib/replayFrame';
import { createReplayStore, type ReplayStore } from './replayStore';

const FRAME_MS = 33;

export interface Replay {
  store: ReplayStore;
  trip: Trip;
  pauses: TripPause[];
  /** Loaded once replay or the map asks for it. */
  wholePath: DrawnPath | null;
  chosen: TimelinePart | null;
  /** Null until the path is loaded. */
  chosenPieces: RoutePiece[] | null;
  choose(part: TimelinePart): void;
}

/** The caller renders again when replay starts or stops, and never for a frame. */
export function useReplay(
  trip: Trip,
  pauses: TripPause[],
  mapWantsPath: boolean
): Replay {
  const clock = useClock();
  const tripMs = durationMs(trip);
  const store = useMemo(
    () => createReplayStore(clock, tripMs),
    [clock, tripMs]
  );
  const started = useStore(store, ({ elapsedMs }) => elapsedMs !== null);
  const playing = useStore(store, (state) => state.playing);
  const wholePath = useTripPath(started || mapWantsPath ? trip.id : null);
  const chosen = useStore(store, (state) => state.chosen);
  const chosenPieces = useMemo(
    () =>
      chosen && wholePath?.pointCount
        ? piecesOfPart(wholePath.path, chosen)
        : null,
    [chosen, wholePath]
  );
  const running = playing && wholePath !== null;

  useEffect(() => {
    if (!running) return;
    const { tick, skipWait, pause } = store.getState();
    skipWait();
    const ticker = setInterval(tick, FRAME_MS);
    const leaving = AppState.addEventListener('change', pause);
    return () => {
      clearInterval(ticker);
      leaving.remove();
    };
  }, [running, store]);

  const choose = (part: TimelinePart) =>
    store.getState().choose(part, elapsedAt(trip.startTs, pauses, part.fromTs));
  return { store, trip, pauses, wholePath, chosen, chosenPieces, choose };
}

/** For the small views that do follow each frame. */
export function useReplayFrame({
  store,
  trip,
  pauses,
  wholePath,
}: Replay): ReplayFrame | null {
  const elapsedMs = useStore(store, (state) => state.elapsedMs);
  if (elapsedMs === null || !wholePath) return null;
  return frameAt(wholePath.path, momentAt(trip.startTs, pauses, elapsedMs));
}
