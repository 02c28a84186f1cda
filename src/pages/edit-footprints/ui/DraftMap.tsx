import { MapPinOff } from 'lucide-react-native';
import { useRef, useState, type ReactElement } from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import { boundsOfPieces } from '@/features/editing/lib/shapes';
import type { Draft } from '@/features/editing/model/useDraft';
import { DraftLayers } from '@/features/editing/ui/DraftLayers';
import { Lasso } from '@/features/editing/ui/Lasso';
import type {
  CameraTarget,
  EdgesPx,
  MapHandle,
  PointPx,
} from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';
import { StateMessage } from '@/shared/ui/StateMessage';

const WHOLE_WORLD = { center: { lat: 0, lon: 0 }, zoom: 0 };

interface Props {
  draft: Draft;
  coveredPx: Partial<EdgesPx>;
  isLassoOn: boolean;
}

export function DraftMap({ draft, coveredPx, isLassoOn }: Props): ReactElement {
  const map = useRef<MapHandle>(null);
  const [camera] = useState((): CameraTarget => {
    const bounds = boundsOfPieces(draft.pieces);
    return bounds ? { bounds } : WHOLE_WORLD;
  });

  async function select(loop: PointPx[]): Promise<void> {
    if (map.current) draft.select(await map.current.toLatLon(loop));
  }

  return (
    <>
      <MapView
        ref={map}
        label="The day’s footprints"
        initialCamera={camera}
        coveredPx={coveredPx}
        locked={isLassoOn}
        fallback={
          <StateMessage
            icon={MapPinOff}
            title="Editing needs the map"
            detail="This build of the app has no Mapbox token."
          />
        }
      >
        <FogLayer />
        <DraftLayers pieces={draft.pieces} selection={draft.selection} />
      </MapView>
      {isLassoOn && <Lasso onDrawn={select} />}
    </>
  );
}
