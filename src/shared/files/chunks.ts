export const CHUNK_BYTES = 1 << 20;

/** The phone's file calls are synchronous, so a long job must let taps and fixes through itself. */
export function letOthersRun(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
