import type { Database } from '@/shared/db/database';
import type { Viewport } from '@/shared/map/mapTypes';

import { createFogView, type FogPicture } from './fogView';
import { FOG_TOPIC } from '../storing/summary';

export interface FogWatch {
  /** Follows the database until the returned function is called. */
  start(): () => void;
  /** Null stops all reading and drawing. */
  show(viewport: Viewport | null): void;
  /** Waits until the newest view and change are drawn. */
  whenDrawn(): Promise<void>;
}

/**
 * Draws again when the view moves or the fog changes: one drawing at a time, and then the
 * newest view. After an error, the next change tries again.
 */
export function createFogWatch(
  db: Database,
  onPicture: (picture: FogPicture) => void,
  onError: (error: unknown) => void
): FogWatch {
  const view = createFogView();
  let viewport: Viewport | null = null;
  let drawing = Promise.resolve();
  let isDrawing = false;
  let isStale = false;

  async function drawWhileStale(): Promise<void> {
    isDrawing = true;
    // Views that are shown in one turn are drawn once.
    await Promise.resolve();
    while (isStale && viewport) {
      isStale = false;
      try {
        const picture = await view.draw(db, viewport);
        if (viewport) onPicture(picture);
      } catch (error) {
        onError(error);
      }
    }
    isDrawing = false;
  }

  function redraw(): void {
    isStale = true;
    if (!isDrawing) drawing = drawWhileStale();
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
    whenDrawn: () => drawing,
  };
}
