import type { Suite } from './suite';

export const tracks: Suite = () => [];
