import type { Wiring } from './wiring';

export const backup: Wiring = {};
