import { Map as LibreMap } from 'maplibre-gl';

import { tileHealth } from '../baseMap';
import type { CameraRig } from '../cameraRig';
import { MAX_ZOOM } from '../fitCamera';
import { BLANK_STYLE } from '../mapbox';
import type { Pose } from '../projection';
import { BASE_TILES_ID } from './baseTiles';

const GESTURES = [
  'dragPan',
  'scrollZoom',
  'doubleClickZoom',
  'touchZoomRotate',
  'keyboard',
] as const;

export function setGesturesOn(map: LibreMap, isOn: boolean): void {
  for (const name of GESTURES) map[name][isOn ? 'enable' : 'disable']();
}

/** A north-up map on the blank style, driven by the rig until it is removed. */
export function createLibreMap(
  container: HTMLElement,
  rig: CameraRig
): LibreMap {
  const map = new LibreMap({
    container,
    style: BLANK_STYLE,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    // A hidden screen measures zero, which would move the camera.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  function readPose(): Pose {
    const { lat, lng: lon } = map.getCenter();
    const pose = {
      center: { lat, lon },
      zoom: map.getZoom(),
      pitchDeg: map.getPitch(),
    };
    // Lets a browser test find the pixel of a place.
    container.dataset.pose = JSON.stringify(pose);
    return pose;
  }

  map.on('move', ({ originalEvent }) =>
    rig.reportMove(readPose(), Boolean(originalEvent))
  );
  // The moves that follow a lone click of the wheel carry no event of the user's.
  map.on('wheel', () => {
    if (map.scrollZoom.isEnabled()) rig.reportMove(readPose(), true);
  });
  map.on('moveend', () => rig.reportRest(readPose()));
  map.on('error', (event) => {
    if ('sourceId' in event && event.sourceId === BASE_TILES_ID) {
      tileHealth.reportTrouble();
    } else {
      // A layer that the renderer refuses is a fault in the app, not a line in a log.
      reportError(event.error);
    }
  });

  const detach = rig.attach(({ center, zoom, pitchDeg: pitch }, duration) => {
    if (duration > 0) map.easeTo({ center, zoom, pitch, duration });
    else map.jumpTo({ center, zoom, pitch });
  });
  map.on('remove', detach);
  return map;
}
