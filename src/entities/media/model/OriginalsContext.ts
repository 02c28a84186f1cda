import { createContext } from 'react';

/** Downloads and decrypts an offloaded item's original into this path of the file store. */
export type FetchOriginal = (
  itemId: number,
  toPath: string,
  signal: AbortSignal
) => Promise<void>;

export const OriginalsContext = createContext<FetchOriginal | null>(null);
