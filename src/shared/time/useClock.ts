import { createContext, useContext, useEffect, useState } from 'react';

import { isForeground } from '@/shared/react/whenVisible';

import { SECOND_MS, systemClock, type Clock } from './clock';

// Several looks a second, so that a timer's digits turn over evenly.
const TICK_MS = SECOND_MS / 4;

export const ClockContext = createContext<Clock>(systemClock);

export const useClock = (): Clock => useContext(ClockContext);

/** Something read off the time. The view renders again only when that reading changes. */
export function useClockReading<T extends string | number | boolean | null>(
  read: (nowTs: number) => T
): T {
  const clock = useClock();
  const reading = read(clock.now());
  const [, setTickTs] = useState(0);
  useEffect(() => {
    const ticker = setInterval(() => {
      if (isForeground() && read(clock.now()) !== reading)
        setTickTs(clock.now());
    }, TICK_MS);
    return () => clearInterval(ticker);
  }, [clock, read, reading]);
  return reading;
}
