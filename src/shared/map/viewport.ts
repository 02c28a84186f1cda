import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Viewport } from './mapTypes';

export const ViewportContext = createContext<StoreApi<Viewport | null>>(
  createStore<Viewport | null>(() => null)
);

/** What the enclosing map shows: a few times a second while it moves, and exactly at rest. */
export function useViewport(): Viewport | null {
  return useStore(useContext(ViewportContext));
}
