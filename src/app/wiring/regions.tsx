import type { Wiring } from './wiring';

export const regions: Wiring = {};
