const WORK_MS = 30;

export type Pace = () => Promise<void>;

/** For long jobs: await the result often, and the screen and the recorder get their turns. */
export function createPace(signal?: AbortSignal, workMs = WORK_MS): Pace {
  let restedAt = performance.now();
  return async () => {
    if (performance.now() - restedAt >= workMs) {
      await new Promise((resolve) => setTimeout(resolve));
      restedAt = performance.now();
    }
    if (signal?.aborted) throw new Error('Cancelled');
  };
}
