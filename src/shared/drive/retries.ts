import { SECOND_MS } from '@/shared/time/clock';

import {
  DriveError,
  stopIfCancelled,
  type DriveProvider,
  type DriveTrouble,
} from './driveProvider';
import type { Network } from './http';

const FIRST_PAUSE_MS = SECOND_MS;
/** About five seconds in all. */
const BRIEF_RETRIES = 3;
/** Up to a minute in all. */
const PATIENT_RETRIES = 6;

/** Repeats a whole operation, which must be safe to repeat, with doubling pauses. */
export async function withBackoff<T>(
  network: Network,
  signal: AbortSignal | undefined,
  operation: () => Promise<T>,
  offlineRetries = BRIEF_RETRIES
): Promise<T> {
  const retries: Partial<Record<DriveTrouble, number>> = {
    unreachable: offlineRetries,
    unconfirmed: 2,
    busy: PATIENT_RETRIES,
  };
  for (let retry = 0; ; retry++) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof DriveError)) throw error;
      if (retry >= (retries[error.trouble] ?? 0)) throw error;
      stopIfCancelled(signal);
      const pauseMs = FIRST_PAUSE_MS * 2 ** retry * (0.5 + Math.random() / 2);
      await network.pause(Math.max(pauseMs, error.retryAfterMs), signal);
    }
  }
}

/**
 * Retries each call. A job is the calls that share a signal: one that begins offline
 * says so soon, but one that has reached the drive has work to lose, and waits.
 */
export function withRetries(
  network: Network,
  drive: DriveProvider,
  openingRetries = BRIEF_RETRIES
): DriveProvider {
  const underWay = new WeakSet<AbortSignal>();

  async function retrying<T>(
    signal: AbortSignal | undefined,
    operation: () => Promise<T>
  ): Promise<T> {
    const offlineRetries =
      signal && underWay.has(signal) ? PATIENT_RETRIES : openingRetries;
    const result = await withBackoff(
      network,
      signal,
      operation,
      offlineRetries
    );
    if (signal) underWay.add(signal);
    return result;
  }

  return {
    upload: (key, bytes, signal) =>
      retrying(signal, () => drive.upload(key, bytes, signal)),
    download: (key, signal) =>
      retrying(signal, () => drive.download(key, signal)),
    list: (signal) => retrying(signal, () => drive.list(signal)),
    delete: (key, signal) => retrying(signal, () => drive.delete(key, signal)),
  };
}
