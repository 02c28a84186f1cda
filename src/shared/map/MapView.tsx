import {
  Camera,
  MapView as MapboxView,
  type MapState,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { MapPinOff } from 'lucide-react-native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { StateMessage } from '@/shared/ui/StateMessage';
import { colors, FOG_OPACITY, spacingPx } from '@/shared/ui/tokens';

import { tileHealth } from './baseMap';
import { MAX_ZOOM } from './fitCamera';
import { MAPBOX_TOKEN } from './mapbox';
import { groundStyle, MapFrame, type RendererProps } from './MapFrame';
import type { MapViewProps } from './mapTypes';
import type { Pose } from './projection';
import { StylePrefetcher } from './StylePrefetcher';
import { usePhoneStyle } from './usePhoneStyle';

/** A blank token crashes Android as soon as a map is created. */
export const CAN_DRAW_MAP = MAPBOX_TOKEN !== '';

/** Mapbox's wordmark, which its attribution button sits beside. */
const LOGO_WIDTH_PX = 88;

const NO_MAP = (
  <StateMessage
    icon={MapPinOff}
    title="The fog needs the map"
    detail="Trips still record, and still clear it."
  />
);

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
    return (
      <View className="absolute inset-0 overflow-hidden bg-panel">
        {props.fallback ?? NO_MAP}
      </View>
    );
  }
  return (
    <MapFrame {...props} Renderer={mapbox === 'started' ? MapboxMap : Veil} />
  );
}

const fogStyle = [
  StyleSheet.absoluteFill,
  { backgroundColor: colors.fog, opacity: FOG_OPACITY },
];

/** Stands in for a map whose layers are not drawn yet. */
function Veil({ fogless }: Pick<RendererProps, 'fogless'>) {
  return (
    <View testID="map-veil" pointerEvents="none" style={groundStyle}>
      {!fogless && <View testID="veil-fog" style={fogStyle} />}
    </View>
  );
}

function poseOf({ properties: { center, zoom, pitch } }: MapState): Pose {
  return { center: { lon: center[0], lat: center[1] }, zoom, pitchDeg: pitch };
}

function ornamentAt(leftPx: number, bottomPx: number) {
  return { left: leftPx + spacingPx[2], bottom: bottomPx + spacingPx[2] };
}

function MapboxMap({
  rig,
  layout,
  label,
  locked,
  fogless,
  children,
}: RendererProps) {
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
      {style.needsPrefetch && <StylePrefetcher onLoaded={style.onPrefetched} />}
      <MapboxView
        {...style.styleProps}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        // The streets' style is a globe. iOS flattens it only when the prop changes after
        // the load. Android does so by itself, and throws when the prop is taken away.
        projection={
          Platform.OS === 'ios' && style.isLoading ? undefined : 'mercator'
        }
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
        onMapLoadingError={() => tileHealth.reportTrouble()}
        onCameraChanged={(state) =>
          rig.reportMove(poseOf(state), state.gestures.isGestureActive)
        }
        onMapIdle={(state) => rig.reportRest(poseOf(state))}
      >
        <Camera ref={camera} maxZoomLevel={MAX_ZOOM} />
        {children}
      </MapboxView>
      {style.isVeiled && <Veil fogless={fogless} />}
    </>
  );
}
