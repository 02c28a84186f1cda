import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { LocationSource } from '@/shared/location/locationSource';
import { useRequired } from '@/shared/react/useRequired';

import type {
  RecordingService,
  RecordingStatus,
} from '../lib/recordingService';
import { isLocationBlocked } from '../lib/troubles';

export interface Recording {
  service: RecordingService;
  location: LocationSource;
  status: StoreApi<RecordingStatus>;
}

export const RecordingContext = createContext<Recording | null>(null);

export const useRecording = (): Recording => useRequired(RecordingContext);

export function useRecordingStatus<T>(
  select: (status: RecordingStatus) => T
): T {
  return useStore(useRecording().status, select);
}

export const useIsLocationBlocked = (): boolean =>
  useRecordingStatus(isLocationBlocked);
