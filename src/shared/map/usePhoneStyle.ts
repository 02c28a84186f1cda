import { useEffect, useState } from 'react';

import { tileHealth, useBaseMapStatus } from './baseMap';
import { BLANK_STYLE, STREETS_STYLE_URL } from './mapbox';
import { TILE_PATIENCE_MS } from './tileHealth';

const BLANK_STYLE_JSON = JSON.stringify(BLANK_STYLE);
/** Enough for a style that is cached, or on a good connection. */
export const FIRST_TRY_MS = 1500;
/** Shapes are parsed on another thread, and the map can report rest before they are in. */
export const SOURCES_DRAW_MS = 500;

interface StyleState {
  base: 'blank' | 'streets';
  step: 'loading' | 'drawing' | 'shown';
  /** What is known of the streets' style. A slow one is fetched out of sight. */
  streets: 'untried' | 'slow' | 'fetched';
  hasEverLoaded: boolean;
}

interface PhoneStyle {
  styleProps: { styleURL: string } | { styleJSON: string };
  isLoading: boolean;
  /** A change of style detaches the fog for a moment, and the map must not show bare. */
  isVeiled: boolean;
  hasEverLoaded: boolean;
  needsPrefetch: boolean;
  onStyleLoaded(): void;
  onPrefetched(): void;
}

const START: StyleState = {
  base: 'blank',
  step: 'loading',
  streets: 'untried',
  hasEverLoaded: false,
};

const leaveStreets = (now: StyleState): StyleState => ({
  ...now,
  base: 'blank',
  step: now.base === 'blank' ? now.step : 'loading',
  streets: 'slow',
});

/** Layers attach only to a loaded style: start blank, try the streets, and come back if they keep the fog waiting. */
export function usePhoneStyle(): PhoneStyle {
  const wantsStreets = useBaseMapStatus() === 'ready';
  const [state, setState] = useState(START);
  const { base, step, streets, hasEverLoaded } = state;
  const couldSwitch = wantsStreets && base === 'blank' && step !== 'loading';

  if (!wantsStreets && streets !== 'slow') setState(leaveStreets);
  if (couldSwitch && streets !== 'slow')
    setState({ ...state, base: 'streets', step: 'loading' });

  // A frozen screen keeps its timers and puts off its renders, so each timer looks at the latest step.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (step === 'drawing') {
      if (base === 'streets') tileHealth.reportSuccess();
      timer = setTimeout(
        () =>
          setState((now) =>
            now.step === 'drawing' ? { ...now, step: 'shown' } : now
          ),
        SOURCES_DRAW_MS
      );
    } else if (step === 'loading' && base === 'streets') {
      timer = setTimeout(
        () =>
          setState((now) => (now.step === 'loading' ? leaveStreets(now) : now)),
        streets === 'fetched' ? TILE_PATIENCE_MS : FIRST_TRY_MS
      );
    }
    return () => clearTimeout(timer);
  }, [base, step, streets]);

  return {
    styleProps:
      base === 'streets'
        ? { styleURL: STREETS_STYLE_URL }
        : { styleJSON: BLANK_STYLE_JSON },
    isLoading: step === 'loading',
    isVeiled: step !== 'shown',
    hasEverLoaded,
    needsPrefetch: couldSwitch && streets === 'slow',
    onStyleLoaded: () =>
      setState((now) =>
        now.step === 'loading'
          ? { ...now, step: 'drawing', hasEverLoaded: true }
          : now
      ),
    onPrefetched: () => setState((now) => ({ ...now, streets: 'fetched' })),
  };
}
