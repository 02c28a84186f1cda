import {
  Camera,
  MapView as MapboxView,
  type MapState,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { spacingPx } from '@/shared/ui/tokens';

import { MAX_ZOOM } from './fitCamera';
import { MAPBOX_TOKEN } from './mapbox';
import { groundStyle, MapFrame, type RendererProps } from './MapFrame';
import type { MapViewProps } from './mapTypes';
import type { Pose } from './projection';
import { usePhoneStyle } from './usePhoneStyle';

/** A blank token crashes Android as soon as a map is created. */
export const CAN_DRAW_MAP = MAPBOX_TOKEN !== '';

/** Mapbox's wordmark, which its attribution button sits beside. */
const LOGO_WIDTH_PX = 88;

let mapboxStarted: Promise<void> | undefined;

function startMapbox(): Promise<void> {
  // Turning telemetry off creates a map on Android, so the token comes first.
  mapboxStarted ??= setAccessToken(MAPBOX_TOKEN).then(() =>
    setTelemetryEnabled(false)
  );
  return mapboxStarted;
}

export function MapView(props: MapViewProps): ReactNode {
  const [mapbox, setMapbox] = useState<'starting' | 'started' | 'absent'>(
    CAN_DRAW_MAP ? 'starting' : 'absent'
  );

  useEffect(() => {
    if (!CAN_DRAW_MAP) return;
    startMapbox().then(
      () => setMapbox('started'),
      () => setMapbox('absent')
    );
  }, []);

  if (mapbox === 'absent') {
    return <View style={groundStyle}>{props.fallback}</View>;
  }
  return (
    <MapFrame {...props} Renderer={mapbox === 'started' ? MapboxMap : NoMap} />
  );
}

function NoMap() {
  return null;
}

function poseOf({ properties: { center, zoom, pitch } }: MapState): Pose {
  return { center: { lon: center[0], lat: center[1] }, zoom, pitchDeg: pitch };
}

function ornamentAt(leftPx: number, bottomPx: number) {
  // On Android the library rounds the screen's density down before it scales these.
  const density = PixelRatio.get();
  const scale =
    Platform.OS === 'android' ? density / Math.max(1, Math.floor(density)) : 1;
  return {
    left: Math.ceil((leftPx + spacingPx[2]) * scale),
    bottom: Math.ceil((bottomPx + spacingPx[2]) * scale),
  };
}

function MapboxMap({ rig, layout, label, locked, children }: RendererProps) {
  const style = usePhoneStyle();
  const { left, bottom } = layout.coveredPx;
  const camera = useRef<Camera>(null);

  // Moves sent before the native view exists are replayed last first, so wait for it.
  useEffect(() => {
    if (!style.hasEverLoaded) return;
    return rig.attach((pose, durationMs) =>
      camera.current?.setCamera({
        centerCoordinate: [pose.center.lon, pose.center.lat],
        zoomLevel: pose.zoom,
        pitch: pose.pitchDeg,
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
      })
    );
  }, [rig, style.hasEverLoaded]);

  return (
    <>
      <MapboxView
        {...style.styleProps}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        projection="mercator"
        // A SurfaceView ignores the clipping and fades of screen transitions.
        surfaceView={false}
        scrollEnabled={!locked}
        zoomEnabled={!locked}
        requestDisallowInterceptTouchEvent={!locked}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={ornamentAt(left, bottom)}
        attributionPosition={ornamentAt(left + LOGO_WIDTH_PX, bottom)}
        onDidFinishLoadingStyle={style.onStyleLoaded}
        onMapLoadingError={style.onError}
        onCameraChanged={(state) =>
          rig.reportMove(poseOf(state), state.gestures.isGestureActive)
        }
        onMapIdle={(state) => {
          rig.reportRest(poseOf(state));
          style.onIdle();
        }}
      >
        <Camera ref={camera} maxZoomLevel={MAX_ZOOM} />
        {children}
      </MapboxView>
      {style.isVeiled && (
        <View testID="map-veil" pointerEvents="none" style={groundStyle} />
      )}
    </>
  );
}
