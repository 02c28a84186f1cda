/* eslint-disable @typescript-eslint/no-require-imports -- how Metro takes an asset only when it is asked for */
import { Asset } from 'expo-asset';

import type { BoundaryFile } from '../lib/boundaryFormat';

const MODULES: Record<BoundaryFile, () => number> = {
  world: () => require('../../../../assets/boundaries/world.boundaries'),
  countries: () =>
    require('../../../../assets/boundaries/countries.boundaries'),
  subdivisions: () =>
    require('../../../../assets/boundaries/subdivisions.boundaries'),
  us: () => require('../../../../assets/boundaries/us.boundaries'),
  japan: () => require('../../../../assets/boundaries/japan.boundaries'),
};

export const boundaryAsset = (name: BoundaryFile): Asset =>
  Asset.fromModule(MODULES[name]());
