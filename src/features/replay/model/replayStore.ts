import { createStore, type StoreApi } from 'zustand';

import type { TimelinePart } from '@/entities/trip/lib/timeline';
import type { Clock } from '@/shared/time/clock';

export const REPLAY_SPEEDS = [4, 16] as const;
export type ReplaySpeed = (typeof REPLAY_SPEEDS)[number];

export interface ReplayState {
  /** Null while the card shows the whole route. */
  elapsedMs: number | null;
  playing: boolean;
  speed: ReplaySpeed;
  /** The leg or stop that the replay was moved to, until it moves on. */
  chosen: TimelinePart | null;
  play(): void;
  pause(): void;
  /** Back at the start, the whole route shows again. */
  seek(elapsedMs: number): void;
  choose(part: TimelinePart, elapsedMs: number): void;
  setSpeed(speed: ReplaySpeed): void;
  /** Moves on by the time since the last call, however many frames that took. */
  tick(): void;
  /** Leaves out the time since the last tick, such as a wait for points to load. */
  skipWait(): void;
}

export type ReplayStore = StoreApi<ReplayState>;

export function createReplayStore(
  clock: Clock,
  durationMs: number
): ReplayStore {
  let tickedTs = 0;
  const skipWait = () => void (tickedTs = clock.now());

  return createStore<ReplayState>((set, get) => ({
    elapsedMs: null,
    playing: false,
    speed: 16,
    chosen: null,
    skipWait,
    play() {
      skipWait();
      set({
        playing: true,
        chosen: null,
        elapsedMs: (get().elapsedMs ?? 0) % durationMs,
      });
    },
    pause: () => set({ playing: false }),
    seek(elapsedMs) {
      skipWait();
      set({ elapsedMs: elapsedMs > 0 ? elapsedMs : null, chosen: null });
    },
    choose: (chosen, elapsedMs) => set({ chosen, elapsedMs, playing: false }),
    setSpeed: (speed) => set({ speed }),
    tick() {
      const { playing, speed, elapsedMs } = get();
      if (!playing) return;
      const nowTs = clock.now();
      const reachedMs =
        (elapsedMs ?? 0) + Math.max(0, nowTs - tickedTs) * speed;
      tickedTs = nowTs;
      set(
        reachedMs < durationMs
          ? { elapsedMs: reachedMs }
          : { elapsedMs: null, playing: false }
      );
    },
  }));
}
