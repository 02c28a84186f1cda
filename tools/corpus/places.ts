import type { Suite } from './suite';

export const places: Suite = () => [];
