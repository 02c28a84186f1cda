import type { Wiring } from './wiring';

export const imports: Wiring = {};
