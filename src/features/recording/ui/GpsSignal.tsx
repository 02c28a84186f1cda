import {
  MapPinOff,
  SatelliteDish,
  Signal,
  SignalLow,
} from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { formatDuration } from '@/shared/format/measures';
import { useClockReading } from '@/shared/time/useClock';
import { Badge, type BadgeProps } from '@/shared/ui/Badge';
import { Notice } from '@/shared/ui/Notice';

import { gpsStateAt, type GpsState } from '../lib/gpsState';
import { isLocationBlocked } from '../lib/troubles';
import { useRecordingStatus } from '../model/RecordingContext';

const SEARCHING: BadgeProps = {
  label: 'Searching for GPS',
  tone: 'soft',
  icon: SatelliteDish,
};
const REFUSED: BadgeProps = {
  label: 'No location',
  tone: 'accent',
  icon: MapPinOff,
};
const BADGES: Record<GpsState['kind'], BadgeProps> = {
  good: { label: 'GPS good', tone: 'good', icon: Signal },
  weak: { label: 'GPS weak', tone: 'accent', icon: SignalLow },
  searching: SEARCHING,
  silent: SEARCHING,
};

export function GpsBadge(): ReactElement {
  const status = useRecordingStatus((all) => all);
  const kind = useClockReading((nowTs) => gpsStateAt(status, nowTs).kind);
  return <Badge {...(isLocationBlocked(status) ? REFUSED : BADGES[kind])} />;
}

export function GpsSilenceNotice(): ReactNode {
  const status = useRecordingStatus((all) => all);
  const silence = useClockReading((nowTs) => {
    const state = gpsStateAt(status, nowTs);
    return state.kind === 'silent' &&
      status.mode === 'trip' &&
      status.access?.servicesOn
      ? formatDuration(state.forMs)
      : null;
  });
  return (
    silence && (
      <Notice
        icon={SatelliteDish}
        urgent
        text={`No GPS signal for ${silence}. The timer is still running.`}
      />
    )
  );
}
