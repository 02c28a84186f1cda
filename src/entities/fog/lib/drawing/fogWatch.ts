import type { Database } from '@/shared/db/database';
import type { Viewport } from '@/shared/map/mapTypes';

import { createFogView, type FogPicture } from './fogView';
import { FOG_TOPIC } from '../storing/summary';

export interface FogWatch {
  /** Follows the database until the returned function is called. */
  start(): () => void;
  /** Null stops all reading and drawing. */
  show(viewport: Viewport | null): void;
}

/**
 * Draws again when the view moves or the fog changes. At most one drawing waits in the
 * database's queue, and it takes the newest view. After an error, the next change tries again.
 */
export function createFogWatch(
  db: Database,
  onPicture: (picture: FogPicture) => void,
  onError: (error: unknown) => void
): FogWatch {
  const view = createFogView();
  let viewport: Viewport | null = null;
  let isWaiting = false;

  function redraw(): void {
    if (isWaiting || !viewport) return;
    isWaiting = true;
    db.read(async (reader) => {
      isWaiting = false;
      if (viewport) onPicture(await view.draw(reader, viewport));
    }).catch(onError);
  }

  return {
    start() {
      const unsubscribe = db.subscribe((changes) => {
        const tileKeys = changes.get(FOG_TOPIC);
        if (!tileKeys) return;
        view.forget(tileKeys);
        redraw();
      });
      return () => {
        unsubscribe();
        viewport = null;
        view.forget(new Set());
      };
    },
    show(next) {
      viewport = next;
      redraw();
    },
  };
}
