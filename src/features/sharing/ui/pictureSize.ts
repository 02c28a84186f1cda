import { PixelRatio, Platform } from 'react-native';

export const PICTURE_PX = { width: 1080, height: 1350 };
/** The picture is designed on a grid of this many units, each three of its pixels. */
export const GRID = { width: 360, height: 450 };

/** A phone captures what its screen holds, so there the picture is laid out at a screen pixel to each of its own. */
const POINTS_PER_UNIT =
  PICTURE_PX.width /
  GRID.width /
  (Platform.OS === 'web' ? 1 : PixelRatio.get());

export const points = (units: number): number => units * POINTS_PER_UNIT;
