import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useTripPath } from '@/entities/footprint/model/useTripPath';
import {
  durationMs,
  type Trip,
  type TripPause,
} from '@/entities/trip/lib/trip';
import type { DrawnPath } from '@/entities/trip/ui/RouteLayers';
import { useClock } from '@/shared/time/useClock';

import { frameAt, momentAt, type ReplayFrame } from '../lib/replayFrame';
import { createReplayStore, type ReplayStore } from './replayStore';

const FRAME_MS = 33;

export interface Replay {
  store: ReplayStore;
  trip: Trip;
  pauses: TripPause[];
  /** Loaded once replay or the map asks for it. */
  wholePath: DrawnPath | null;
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

  return { store, trip, pauses, wholePath };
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
