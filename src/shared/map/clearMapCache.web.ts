/** Tiles are in the browser's own cache, which a page cannot clear. */
export async function clearMapCache(): Promise<void> {}
