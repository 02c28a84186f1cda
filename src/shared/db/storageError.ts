/** In SQLite's words: the file cannot be written just now, whatever the statement. */
const STORAGE_TROUBLE =
  /disk is full|disk I\/O error|database is locked|unable to open|readonly database|out of memory/i;

export function isStorageError(error: unknown): boolean {
  return STORAGE_TROUBLE.test(String(error));
}
