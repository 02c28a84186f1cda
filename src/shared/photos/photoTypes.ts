import type { LatLon } from '@/shared/geo/sphere';

export type MediaKind = 'photo' | 'video';

export interface Shot {
  kind: MediaKind;
  captureTs: number;
  durationMs: number | null;
}

export interface LibraryAsset extends Shot {
  id: string;
  previewUri: string;
}

/** A file outside the app's store. */
export interface Original {
  extension: string;
  /** Byte for byte, to this path of the file store. */
  copyTo(path: string): Promise<void>;
}

export type LibraryAccess = 'unasked' | 'refused' | 'limited' | 'all';

export interface PhotoLibrary {
  /** How to tell users that they see only a part of it, and how to offer more. */
  limitedWording: { text: string; action: string };
  access(): Promise<LibraryAccess>;
  requestAccess(): Promise<void>;
  /** Widens limited access. Resolves to how many of the chosen files were unreadable. */
  chooseMore(): Promise<number>;
  /** Only once there is access, because iOS would ask for it. */
  watch(onChange: () => void): () => void;
  /** Oldest first. Both ends count. */
  list(fromTs: number, toTs: number): Promise<LibraryAsset[]>;
  placeOf(id: string): Promise<LatLon | null>;
  /** Null when it is gone or hidden from the app. */
  captureTsOf(id: string): Promise<number | null>;
  open(id: string): Promise<Original>;
}

export interface Capture extends Shot {
  /** In the file store, so that it can be moved: a full phone has no room for a copy. */
  path: string;
  /** Gives the library's id for it, or null where there is no library to save to. */
  saveToLibrary(): Promise<string | null>;
}

export interface Camera {
  /** Whether the user must choose between a photo and a video before it opens. */
  needsKind: boolean;
  capture(kind?: MediaKind): Promise<Capture | 'cancelled' | 'refused'>;
  /** The shots that had no home yet when the system closed the app. Each comes once. */
  recover(): Promise<Capture[]>;
}

export const THUMBNAIL_PX = 1024;
export const THUMBNAIL_QUALITY = 0.8;
export const COPY_QUALITY = 0.95;

/** Both write upright pixels alone, so nothing else in the file can follow them, as PNG or JPEG by the extension of `toPath`. */
export interface Pictures {
  writeThumbnail(path: string, kind: MediaKind, toPath: string): Promise<void>;
  /** At full size. */
  writeBareCopy(path: string, toPath: string): Promise<void>;
}

export interface ShareSheet {
  /** The type is for a kind of file that the system may not know by its name. */
  share(path: string, mimeType?: string): Promise<void>;
  /** How long after that the receiver may still be reading the file. */
  lingerMs: number;
}
