import { useQuery } from '@tanstack/react-query';

import { FOOTPRINTS_TOPIC } from '@/entities/footprint/lib/footprint';
import { readLatestPlace } from '@/entities/footprint/lib/reading/pointReader';
import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { useStored } from '@/shared/db/useStored';
import type { LatLon } from '@/shared/geo/sphere';
import type { CameraTarget } from '@/shared/map/mapTypes';
import { SECOND_MS } from '@/shared/time/clock';
import { useClockReading } from '@/shared/time/useClock';

import { BELIEVED_PLACE_TOPIC, readBelievedPlace } from '../lib/believedPlace';
import {
  useIsLocationBlocked,
  useRecording,
  useRecordingStatus,
} from './RecordingContext';
import { useEveryday } from './useEveryday';

interface Whereabouts {
  /** Where the user is, if that is known. While recording, that is what the rules believe. */
  position: LatLon | null;
  /** Where they last left a footprint; undefined while loading. */
  lastPlace: LatLon | null | undefined;
  locate(): Promise<LatLon | null>;
}

/** In a pause nothing follows the user, so a position that they asked for is shown only this long. */
const PAUSED_POSITION_MS = 20 * SECOND_MS;

export function useWhereabouts(): Whereabouts {
  const { location } = useRecording();
  const grant = useRecordingStatus(({ access }) => access?.grant);
  const isBlocked = useIsLocationBlocked();
  const trip = useOpenTrip().data;
  const everydayMode = useEveryday().mode;
  const isRecording = trip?.state === 'recording' || everydayMode === 'on';
  const isPaused = !isRecording && (!!trip || everydayMode === 'paused');

  const believed = useStored([BELIEVED_PLACE_TOPIC], readBelievedPlace).data;
  const live = isBlocked ? null : believed;
  const located = useQuery({
    queryKey: ['position', grant, trip?.state, everydayMode],
    queryFn: () => location.locate(),
    enabled: !isPaused && believed === null,
    staleTime: 0,
    gcTime: 0,
  });
  const isOutdated = useClockReading(
    () => isPaused && Date.now() - located.dataUpdatedAt > PAUSED_POSITION_MS
  );
  const lastPlace = useStored([FOOTPRINTS_TOPIC, 'latest'], readLatestPlace);
  return {
    position: live ?? (isOutdated ? null : located.data) ?? null,
    lastPlace: lastPlace.isError ? null : lastPlace.data,
    locate: async () => live ?? (await located.refetch()).data ?? null,
  };
}

/** The whole world when the place is unknown. */
export function cameraOn(
  place: LatLon | null | undefined,
  zoom: number
): CameraTarget {
  return place
    ? { center: place, zoom }
    : { center: { lat: 25, lon: 0 }, zoom: 0.5 };
}
