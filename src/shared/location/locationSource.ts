import type { LatLon } from '@/shared/geo/sphere';

/** What the phone reports. Unknown accuracy arrives as null, 0 or a negative number. */
export interface Fix extends LatLon {
  ts: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export interface LocationAccess {
  /** `unasked` while the system would still show its prompt. */
  grant: 'unasked' | 'denied' | 'approximate' | 'precise';
  always: boolean;
  servicesOn: boolean;
}

/** `resting` is always-on with the GPS off: sparse, rough fixes, enough to tell that the user has left. */
export type UpdateMode = 'trip' | 'everyday' | 'resting';

/** Resolves once the batch is stored, so that a background job stays alive until then. */
export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface LocationSource {
  readAccess(): Promise<LocationAccess>;
  /** Where access can change while the app stays in front, as in a browser. */
  watchAccess?(onChange: () => void): Promise<void>;
  requestPrecise(): Promise<void>;
  requestAlways(): Promise<void>;
  /** Null where the app cannot open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Sets the one receiver of fixes. */
  listen(listener: FixListener): void;
  /**
   * Starts updates or applies the mode's options again. Rejects while location is
   * switched off and, on Android without "always", in the background.
   */
  start(mode: UpdateMode): Promise<void>;
  stop(): Promise<void>;
  /** One position for the map, never stored. It does not prompt; null when there is none. */
  locate(): Promise<LatLon | null>;
}
