/** For temporary files. It is emptied at launch and by Delete all data. */
export const CACHE_FOLDER = 'cache';

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's private files. Paths are relative, because iOS moves the app's folder. */
export interface FileStore {
  /** Null when there is no such file. */
  sizeBytes(path: string): Promise<number | null>;
  /** Fewer bytes come back at the file's end. */
  read(path: string, offset: number, lengthBytes: number): Promise<Uint8Array>;
  /** Makes its folders, and replaces any file there. */
  create(path: string): Promise<FileWriter>;
  move(fromPath: string, toPath: string): Promise<void>;
  /** A file or a whole folder. It need not exist. */
  remove(path: string): Promise<void>;
  /** The paths of all files below a folder. */
  list(folder: string): Promise<string[]>;
}

/** In lower case and safe in a path. Empty when the name has none. */
export function extensionOf(name: string): string {
  return /\.([a-z\d]{1,5})$/i.exec(name)?.[1].toLowerCase() ?? '';
}
