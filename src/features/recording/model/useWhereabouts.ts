import { useQuery } from '@tanstack/react-query';

import { FOOTPRINTS_TOPIC } from '@/entities/footprint/lib/footprint';
import { readLatestPlace } from '@/entities/footprint/lib/pointReader';
import { useStored } from '@/shared/db/useStored';
import type { LatLon } from '@/shared/geo/sphere';
import type { CameraTarget } from '@/shared/map/mapTypes';

import { useRecording, useRecordingStatus } from './RecordingContext';

interface Whereabouts {
  /** Where the user is, if that is known. */
  position: LatLon | null;
  /** Where they last left a footprint; undefined while loading. */
  lastPlace: LatLon | null | undefined;
  locate(): Promise<LatLon | null>;
}

export function useWhereabouts(): Whereabouts {
  const { location } = useRecording();
  const grant = useRecordingStatus(({ access }) => access?.grant);
  const mode = useRecordingStatus((status) => status.mode);
  const live = useRecordingStatus(
    (status) => status.mode && status.lastGoodFix
  );
  const located = useQuery({
    queryKey: ['position', grant, mode === null],
    queryFn: () => location.locate(),
    staleTime: 0,
    gcTime: 0,
  });
  const lastPlace = useStored([FOOTPRINTS_TOPIC, 'latest'], readLatestPlace);
  return {
    position: live ?? located.data ?? null,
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
