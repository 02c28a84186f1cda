import type { Suite } from './suite';

export const media: Suite = () => [];
