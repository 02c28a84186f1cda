import { backup } from './backup';
import { imports } from './imports';
import { media } from './media';
import { regions } from './regions';

export const WIRINGS = [regions, imports, media, backup];
