import type { ComponentType } from 'react';

import { createDeviceLocation } from '@/shared/location/deviceLocation';
import { systemClock } from '@/shared/time/clock';

export const clock = systemClock;
export const location = createDeviceLocation(clock);
export const Demo: ComponentType | null = null;
