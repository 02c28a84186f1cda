import type { ComponentType, ReactElement, ReactNode } from 'react';

import type { Services } from '../services';

/** What a part of the app needs from the shell. */
export interface Wiring {
  /** `Stack.Screen` elements. */
  screens?: ReactElement;
  Provider?: ComponentType<{ children: ReactNode }>;
  /** Finishes or clears what the last run left. It runs behind the first screen. */
  onLaunch?(services: Services): Promise<void>;
  /** Stops work that would write after Delete all data. */
  beforeErase?(services: Services): Promise<void>;
  /** Removes what lies outside the database, after Delete all data. */
  onErase?(services: Services): Promise<void>;
}
