import type { RecordingStatus } from './recordingService';

export type Trouble =
  | 'save-failed'
  | 'fixes-lost'
  | 'unasked'
  | 'denied'
  | 'approximate'
  | 'services-off'
  | 'updates-failed'
  | 'only-while-open';

/** What keeps fixes from being recorded, for the user to hear about. */
export function troublesOf(
  { access, failure, loss, updatesFailed }: RecordingStatus,
  wanted: { trip: boolean; everyday: boolean }
): Trouble[] {
  const troubles: Trouble[] = failure ? ['save-failed'] : [];
  if (loss) troubles.push('fixes-lost');
  const wantsFixes = wanted.trip || wanted.everyday;
  if (!access) return troubles;
  // First, because iOS reports the permission as denied while location is switched off.
  if (!access.servicesOn) troubles.push('services-off');
  else if (access.grant !== 'precise') {
    // Before anything is started, Start Trip itself will ask.
    if (access.grant !== 'unasked' || wantsFixes) troubles.push(access.grant);
  } else if (updatesFailed && wantsFixes) troubles.push('updates-failed');
  else if (wanted.everyday && !wanted.trip && !access.always)
    troubles.push('only-while-open');
  return troubles;
}

/** Whether the phone would give no fixes, so that nothing may claim to be recording. */
export function isLocationBlocked({ access }: RecordingStatus): boolean {
  return access !== null && (access.grant !== 'precise' || !access.servicesOn);
}
