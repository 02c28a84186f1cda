import { useEffect, useState } from 'react';

import { storedBlob } from './deviceFiles.web';

/** As on the phone, a missing file gives an address that fails to load. */
export function useFileUri(path: string): string | undefined {
  const [opened, setOpened] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    const opening = storedBlob(path)
      .catch(() => new Blob())
      .then((blob) => URL.createObjectURL(blob));
    let wanted = true;
    void opening.then((uri) => wanted && setOpened({ path, uri }));
    return () => {
      wanted = false;
      void opening.then((uri) => URL.revokeObjectURL(uri));
    };
  }, [path]);
  return opened?.path === path ? opened.uri : undefined;
}
