import { Footprints } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/shared/ui/tokens';

import { points } from './pictureSize';

const RINGS = [
  { size: 216, backgroundColor: colors.ground, opacity: 0.05 },
  { size: 168, backgroundColor: colors.ground, opacity: 0.08 },
  { size: 124, backgroundColor: colors.ground, opacity: 0.14 },
  { size: 82, backgroundColor: colors.page },
  { size: 76, backgroundColor: colors.accent },
];

/** A clearing in the fog, for a trip with no route to show. */
export function PictureEmblem(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      {RINGS.map(({ size, ...paint }) => (
        <View
          key={size}
          className="absolute rounded-full"
          style={{ ...paint, width: points(size), height: points(size) }}
        />
      ))}
      <View>
        <Footprints size={points(36)} color={colors.page} />
      </View>
    </View>
  );
}
