import { CACHE_FOLDER } from './fileStore';

const MAX_STEM_LETTERS = 48;

type OutgoingKind = 'picture' | 'gpx' | 'archive';

export const outgoingFolder = (kind: OutgoingKind): string =>
  `${CACHE_FOLDER}/outgoing-${kind}`;

/**
 * Where to write a file for the share sheet. It stays until the cache is emptied, because
 * the sheet can answer while it is still open, and a receiver may read the file much later.
 */
export function outgoingPath(kind: OutgoingKind, fileName: string): string {
  return `${outgoingFolder(kind)}/${Math.random().toString(36).slice(2)}/${fileName}`;
}

/** The letters and digits of a text, in any script: safe in a path or a URI. It may be empty. */
export function toFileStem(text: string): string {
  const words =
    text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words.join('-')]
    .slice(0, MAX_STEM_LETTERS)
    .join('')
    .replace(/-$/, '');
}
