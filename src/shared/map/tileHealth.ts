import { createStore } from 'zustand/vanilla';

import type { BaseMapStatus } from './mapTypes';

export type TileStatus = Exclude<BaseMapStatus, 'no-token'>;

/** Longer than this counts as unreachable. */
export const TILE_PATIENCE_MS = 10_000;
export const FIRST_RETRY_MS = 2_000;
export const LAST_RETRY_MS = 30_000;

export async function probeTile(url: string): Promise<TileStatus> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TILE_PATIENCE_MS);
  try {
    const response = await fetch(url, {
      cache: 'no-store',
      signal: abort.signal,
    });
    if (response.ok) return 'ready';
    return [401, 403].includes(response.status) ? 'bad-token' : 'offline';
  } catch {
    return 'offline';
  } finally {
    clearTimeout(timer);
  }
}

/** Whether tiles arrive. It asks the server only after a failure, and only while watched. */
export class TileHealth {
  readonly status = createStore<TileStatus>(() => 'ready');
  private watchers = 0;
  private isProbing = false;
  private retryMs = FIRST_RETRY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly probe: () => Promise<TileStatus>) {}

  watch(): () => void {
    this.watchers += 1;
    this.retryNow();
    return () => {
      this.watchers -= 1;
      if (this.watchers === 0) clearTimeout(this.retryTimer);
    };
  }

  /** One bad tile is no reason to blank the map, so get a second opinion. */
  reportTrouble(): void {
    if (this.status.getState() === 'ready') void this.check();
  }

  reportFailure(): void {
    this.settle('offline');
  }

  reportSuccess(): void {
    this.retryMs = FIRST_RETRY_MS;
  }

  retryNow(): void {
    if (this.status.getState() !== 'ready') void this.check();
  }

  private async check(): Promise<void> {
    if (this.isProbing) return;
    this.isProbing = true;
    const status = await this.probe();
    this.isProbing = false;
    this.settle(status);
  }

  private settle(status: TileStatus): void {
    clearTimeout(this.retryTimer);
    this.status.setState(status, true);
    if (status === 'ready' || this.watchers === 0) return;
    this.retryTimer = setTimeout(() => this.retryNow(), this.retryMs);
    this.retryMs = Math.min(2 * this.retryMs, LAST_RETRY_MS);
  }
}
