import type { ComponentType } from 'react';

import { steadyNowMs } from '@modules/steady-clock';

import type { Database } from '@/shared/db/database';
import { createDeviceLocation } from '@/shared/location/deviceLocation';
import { systemClock } from '@/shared/time/clock';
import { noticeSteps } from '@/shared/time/noticeSteps';

export const clock = noticeSteps(systemClock, steadyNowMs);
export const location = createDeviceLocation(clock);
export const Demo: ComponentType | null = null;
export const discardDemo: ((db: Database) => Promise<void>) | null = null;
