import type { Wiring } from './wiring';

export const media: Wiring = {};
