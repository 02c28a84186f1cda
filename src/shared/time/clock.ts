export interface Clock {
  now(): number;
  /** Minutes that local time is ahead of UTC at that moment. */
  utcOffsetMin(ts: number): number;
  /** Only where being set can be told from time passing. Without it, a jump forward is time passing. */
  steps?: {
    /** How far it had been set forward, in all, at the last `now()`. Back is negative. */
    totalMs(): number;
    subscribe(listener: () => void): void;
  };
}

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: (ts) => 0 - new Date(ts).getTimezoneOffset(),
};

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
