import { useMemo } from 'react';

import { deviceFile } from './deviceFiles';

/** What an image or a player can load a stored file from. */
export function useFileUri(path: string): string | undefined {
  return useMemo(() => deviceFile(path).uri, [path]);
}
