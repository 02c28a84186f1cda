import type {
  Fix,
  FixListener,
  LocationAccess,
  LocationSource,
  UpdateMode,
} from './locationSource';

export interface ScriptedLocation extends LocationSource {
  /** Precise and "always" at first. Asking changes only an `unasked` grant. */
  access: LocationAccess;
  /** Null while updates are stopped. */
  readonly mode: UpdateMode | null;
  /** Delivers the fixes up to then as one batch. While stopped, they pass unheard. */
  playUntil(ts: number): Promise<void>;
}

/** Plays a list of fixes in the order given. */
export function createScriptedLocation(script: Fix[]): ScriptedLocation {
  let listener: FixListener | null = null;
  let mode: UpdateMode | null = null;
  let playedCount = 0;

  const source: ScriptedLocation = {
    access: { grant: 'precise', always: true, servicesOn: true },
    get mode() {
      return mode;
    },
    async playUntil(ts) {
      const from = playedCount;
      while (playedCount < script.length && script[playedCount].ts <= ts) {
        playedCount += 1;
      }
      if (mode !== null && playedCount > from) {
        await listener?.(script.slice(from, playedCount));
      }
    },
    readAccess: async () => ({ ...source.access }),
    async requestPrecise() {
      if (source.access.grant === 'unasked') {
        source.access = { ...source.access, grant: 'precise' };
      }
    },
    requestAlways: async () => {},
    openSettings: null,
    listen(receiver) {
      listener = receiver;
    },
    async start(nextMode) {
      mode = nextMode;
    },
    async stop() {
      mode = null;
    },
    async locate() {
      const fix = script.at(Math.max(0, playedCount - 1));
      return fix ? { lat: fix.lat, lon: fix.lon } : null;
    },
  };
  return source;
}
