import { Paths } from 'expo-file-system';

/** On the disk that holds the app's files. iOS gives null when it cannot tell. */
export const readFreeBytes = async (): Promise<number> =>
  Paths.availableDiskSpace ?? Infinity;
