import { MapView as MapboxView } from '@rnmapbox/maps';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { tileHealth } from './baseMap';
import { STREETS_STYLE_URL } from './mapbox';
import { TILE_PATIENCE_MS } from './tileHealth';

/** The smallest map that Mapbox draws. */
const SIZE_PX = { width: 64, height: 64 };

/** An unseen map that brings the streets' style into Mapbox's cache, while the seen one keeps its fog. */
export function StylePrefetcher({ onLoaded }: { onLoaded(): void }): ReactNode {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    timer.current = setTimeout(
      () => tileHealth.reportFailure(),
      TILE_PATIENCE_MS
    );
    return () => clearTimeout(timer.current);
  }, []);

  return (
    <View aria-hidden pointerEvents="none" className="absolute opacity-0">
      <MapboxView
        testID="style-prefetcher"
        style={SIZE_PX}
        styleURL={STREETS_STYLE_URL}
        surfaceView={false}
        onMapLoadingError={() => tileHealth.reportTrouble()}
        onDidFinishLoadingStyle={() => {
          // On a frozen screen, nothing unmounts this in time.
          clearTimeout(timer.current);
          onLoaded();
        }}
      />
    </View>
  );
}
