import { readFileSync } from 'node:fs';

import {
  createAtlas,
  type ReadBoundaryFile,
} from '@/entities/region/lib/atlas';

export const readBoundaryFile: ReadBoundaryFile = async (name) =>
  readFileSync(`assets/boundaries/${name}.boundaries`, 'utf8');

export const atlas = createAtlas(readBoundaryFile);
