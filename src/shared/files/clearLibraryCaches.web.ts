/** In a browser the libraries keep no files. */
export function clearLibraryCaches(): void {}

export function clearSystemCopies(): void {}
