import { storeBlob } from '@/shared/files/deviceFiles.web';
import { extensionOf } from '@/shared/files/fileStore';

import type { Original } from '../photoTypes';

/** Empty when the user cancels. */
export function chooseFiles(from: 'disk' | 'camera'): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,video/*';
  input.hidden = true;
  if (from === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export function originalOf(file: File): Original {
  return {
    extension: extensionOf(file.name),
    copyTo: (path) => storeBlob(path, file),
  };
}
