const WORK_MS = 30;

/** For long jobs: await the result often, and the screen and the recorder get their turns. */
export function createPace(signal?: AbortSignal): () => Promise<void> {
  let restedAt = performance.now();
  return async () => {
    if (performance.now() - restedAt >= WORK_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      restedAt = performance.now();
    }
    if (signal?.aborted) throw new Error('Cancelled');
  };
}
