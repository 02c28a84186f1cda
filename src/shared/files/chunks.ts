/** How much of a large file is in memory at a time. */
export const CHUNK_BYTES = 1 << 20;
