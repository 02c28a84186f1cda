import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { GRID, points } from './pictureSize';

/** Scales the picture into the room that it is given, with no change to its own layout. */
export function PicturePreview({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const full = { width: points(GRID.width), height: points(GRID.height) };
  const scale = Math.min(room.width / full.width, room.height / full.height);
  return (
    <View
      className="min-h-cover grow"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        <View
          accessible
          role="img"
          aria-label={label}
          className="items-center justify-center overflow-hidden rounded-card"
          style={{ width: full.width * scale, height: full.height * scale }}
        >
          <View className="absolute" style={[full, { transform: [{ scale }] }]}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}
