import {
  type ReactNode,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { colors } from '@/shared/ui/tokens';

import { CameraRig } from './cameraRig';
import type { MapLayout } from './fitCamera';
import type { MapViewProps, SizePx } from './mapTypes';
import { ViewportContext } from './viewport';

export interface RendererProps {
  rig: CameraRig;
  layout: MapLayout;
  label: string;
  locked: boolean;
  fogless?: boolean;
  children?: ReactNode;
}

interface MapFrameProps extends MapViewProps {
  Renderer(props: RendererProps): ReactNode;
}

/** The part of a map that both platforms share. It mounts the renderer once it has a size. */
export function MapFrame({
  Renderer,
  ref,
  label,
  initialCamera,
  coveredPx: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  onUserMove,
  locked = false,
  fogless,
  children,
}: MapFrameProps): ReactNode {
  const [rig] = useState(() => new CameraRig(initialCamera));
  const [sizePx, setSizePx] = useState<SizePx>();
  const layout = useMemo(
    () => sizePx && { sizePx, coveredPx: { top, right, bottom, left } },
    [sizePx, top, right, bottom, left]
  );

  useLayoutEffect(() => layout && rig.setLayout(layout), [rig, layout]);
  useLayoutEffect(() => rig.setOnUserMove(onUserMove), [rig, onUserMove]);
  useImperativeHandle(
    ref,
    () => ({
      moveTo: (target) => rig.moveTo(target),
      toLatLon: async (pointsPx) => rig.toLatLon(pointsPx),
    }),
    [rig]
  );

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0 || height === 0;
    const isSame = width === sizePx?.width && height === sizePx.height;
    if (!isHidden && !isSame) setSizePx({ width, height });
  }

  return (
    <View testID="map-frame" style={groundStyle} onLayout={measure}>
      <ViewportContext value={rig.viewport}>
        {layout && (
          <Renderer
            rig={rig}
            layout={layout}
            label={label}
            locked={locked}
            fogless={fogless}
          >
            {children}
          </Renderer>
        )}
      </ViewportContext>
    </View>
  );
}

export const groundStyle = [
  StyleSheet.absoluteFill,
  { backgroundColor: colors.ground, overflow: 'hidden' } as const,
];
