import { extensionOf } from '@/shared/files/fileStore';

const SEE_THROUGH_EXTENSIONS = ['png', 'gif', 'webp'];

/** For a thumbnail or a bare copy of this file. A JPEG would turn what is transparent black. */
export function redrawnExtension(name: string): 'png' | 'jpg' {
  return SEE_THROUGH_EXTENSIONS.includes(extensionOf(name)) ? 'png' : 'jpg';
}
