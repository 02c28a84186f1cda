import { readFileSync } from 'node:fs';

import type { ReadBoundaryFile } from '@/entities/region/lib/atlas';

export const readBoundaryFile: ReadBoundaryFile = async (name) =>
  readFileSync(`assets/boundaries/${name}.boundaries`, 'utf8');
