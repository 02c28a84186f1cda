/** A length of time. Both ends count. */
export interface Span {
  fromTs: number;
  toTs: number;
}

export const holds = ({ fromTs, toTs }: Span, ts: number): boolean =>
  fromTs <= ts && ts <= toTs;

/** The parts of these pauses that lie in the span. */
export function pausesWithin(span: Span, pauses: readonly Span[]): Span[] {
  return pauses
    .map((pause) => ({
      fromTs: Math.max(pause.fromTs, span.fromTs),
      toTs: Math.min(pause.toTs, span.toTs),
    }))
    .filter(({ fromTs, toTs }, at) =>
      fromTs === toTs ? pauses[at].fromTs === pauses[at].toTs : fromTs < toTs
    );
}

/** What is left of the span around pauses that are in order. */
export function withoutPauses(span: Span, pauses: readonly Span[]): Span[] {
  const inside = pausesWithin(span, pauses);
  return [...inside, { fromTs: span.toTs }].map(({ fromTs }, at) => ({
    fromTs: inside[at - 1]?.toTs ?? span.fromTs,
    toTs: fromTs,
  }));
}

export const totalMs = (spans: readonly Span[]): number =>
  spans.reduce((sumMs, { fromTs, toTs }) => sumMs + toTs - fromTs, 0);
