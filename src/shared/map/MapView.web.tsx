import 'maplibre-gl/dist/maplibre-gl.css';

import type { Map as LibreMap } from 'maplibre-gl';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { useBaseMapStatus } from './baseMap';
import { MapFrame, type RendererProps } from './MapFrame';
import type { MapViewProps } from './mapTypes';
import { showBaseTiles } from './web/baseTiles';
import { createLibreMap, setGesturesOn } from './web/createLibreMap';
import { LibreMapContext } from './web/mapContext';
import { MapCredit } from './web/MapCredit';

export const CAN_DRAW_MAP = true;

/** Drawn past the frame, so that a tile of fog is cut before a pan brings it into view. */
const OVERSCAN_PX = 64;

// Not `hidden`, which the browser would scroll to show the focused canvas.
const frameStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
};

const containerStyle = (fogless?: boolean): CSSProperties => ({
  position: 'absolute',
  inset: fogless ? 0 : -OVERSCAN_PX,
  isolation: 'isolate',
});

export function MapView(props: MapViewProps): ReactNode {
  return <MapFrame {...props} Renderer={BrowserMap} />;
}

function BrowserMap({
  rig,
  layout,
  label,
  locked,
  fogless,
  children,
}: RendererProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const hasTiles = useBaseMapStatus() === 'ready';

  useEffect(() => {
    const created = createLibreMap(container.current!, rig);
    created.once('style.load', () => setMap(created));
    return () => created.remove();
  }, [rig]);

  // Before the frame refits the camera, which the renderer limits by its size.
  useLayoutEffect(() => {
    if (!map) return;
    const box = map.getContainer();
    if (box.clientWidth > 0) return void map.resize();
    // The user has left for another screen, and a hidden one measures zero.
    const shown = new ResizeObserver(() => {
      if (box.clientWidth === 0) return;
      shown.disconnect();
      map.resize();
    });
    shown.observe(box);
    return () => shown.disconnect();
  }, [map, layout.sizePx]);
  useEffect(() => {
    if (!map) return;
    map.getCanvas().setAttribute('aria-label', label);
    setGesturesOn(map, !locked);
  }, [map, label, locked]);
  useEffect(
    () => (map && hasTiles ? showBaseTiles(map) : undefined),
    [map, hasTiles]
  );

  return (
    <>
      <div style={frameStyle}>
        <div ref={container} style={containerStyle(fogless)} />
      </div>
      <LibreMapContext value={map}>{map && children}</LibreMapContext>
      <MapCredit coveredPx={layout.coveredPx} />
    </>
  );
}
