const ROUNDING_MS = 200;

/**
 * A browser's clock that cannot be set. `performance.now()` may stop while the computer sleeps,
 * so whatever the wall clock gains on it while the page is hidden counts as time passing.
 */
export function createPageSteadyClock(): () => number {
  let sleptMs = 0;
  let lastGapMs = Date.now() - performance.now();
  let wasHidden = document.hidden;

  function nowMs(): number {
    const awakeMs = performance.now();
    const gapMs = Date.now() - awakeMs;
    if (wasHidden || document.hidden) sleptMs += Math.max(0, gapMs - lastGapMs);
    // Readings are rounded, and their ups alone must not add up.
    if (!wasHidden || gapMs > lastGapMs || gapMs < lastGapMs - ROUNDING_MS)
      lastGapMs = gapMs;
    wasHidden = document.hidden;
    return awakeMs + sleptMs;
  }

  document.addEventListener('visibilitychange', nowMs);
  return nowMs;
}
