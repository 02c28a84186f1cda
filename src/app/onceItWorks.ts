/** All callers share one run, finished or not. After a failure, the next call tries again. */
export function onceItWorks<T>(run: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | null = null;
  return () =>
    (running ??= run().catch((error) => {
      running = null;
      throw error;
    }));
}
