import { useEffect, useState } from 'react';

import { tileHealth, useBaseMapStatus } from './baseMap';
import { BLANK_STYLE, STREETS_STYLE_URL } from './mapbox';
import { TILE_PATIENCE_MS } from './tileHealth';

const BLANK_STYLE_JSON = JSON.stringify(BLANK_STYLE);
/** A map that keeps moving never reports rest, so its sources get this long to draw. */
export const SOURCES_DRAW_MS = 500;

type Phase =
  'blank-loading' | 'blank' | 'streets-loading' | 'streets-drawing' | 'streets';

interface PhoneStyle {
  styleProps: { styleURL: string } | { styleJSON: string };
  /** A change of style detaches the fog for a moment, and the streets must not show bare. */
  isVeiled: boolean;
  hasEverLoaded: boolean;
  onStyleLoaded(): void;
  onError(): void;
  onIdle(): void;
}

const AFTER_LOAD: Partial<Record<Phase, Phase>> = {
  'blank-loading': 'blank',
  'streets-loading': 'streets-drawing',
};

/** Layers attach only to a loaded style: start blank, try the streets, and come back if they fail. */
export function usePhoneStyle(): PhoneStyle {
  const wantsStreets = useBaseMapStatus() === 'ready';
  const [phase, setPhase] = useState<Phase>('blank-loading');
  const [hasEverLoaded, setHasEverLoaded] = useState(false);
  const isOnStreets = phase.startsWith('streets');

  if (wantsStreets && phase === 'blank') setPhase('streets-loading');
  if (!wantsStreets && isOnStreets) setPhase('blank-loading');

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (phase === 'streets-loading') {
      timer = setTimeout(() => tileHealth.reportFailure(), TILE_PATIENCE_MS);
    } else if (phase === 'streets-drawing') {
      tileHealth.reportSuccess();
      timer = setTimeout(() => setPhase('streets'), SOURCES_DRAW_MS);
    }
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    styleProps: isOnStreets
      ? { styleURL: STREETS_STYLE_URL }
      : { styleJSON: BLANK_STYLE_JSON },
    isVeiled: phase !== 'blank' && phase !== 'streets',
    hasEverLoaded,
    onStyleLoaded() {
      setHasEverLoaded(true);
      setPhase((now) => AFTER_LOAD[now] ?? now);
    },
    onError: () => tileHealth.reportTrouble(),
    onIdle: () =>
      setPhase((now) => (now === 'streets-drawing' ? 'streets' : now)),
  };
}
