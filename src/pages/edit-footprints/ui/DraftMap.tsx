import { MapPinOff } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import { tapAt } from '@/features/editing/lib/tap';
import type { Draft } from '@/features/editing/model/useDraft';
import { DraftLayers } from '@/features/editing/ui/DraftLayers';
import { Lasso } from '@/features/editing/ui/Lasso';
import type { Bounds } from '@/shared/geo/sphere';
import type { EdgesPx, MapHandle, PointPx } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';
import { StateMessage } from '@/shared/ui/StateMessage';

const WHOLE_WORLD = { center: { lat: 0, lon: 0 }, zoom: 0 };

interface Props {
  draft: Draft;
  /** What the map opens on. */
  bounds: Bounds | null;
  coveredPx: Partial<EdgesPx>;
  isLassoOn: boolean;
}

export function DraftMap({
  draft,
  bounds,
  coveredPx,
  isLassoOn,
}: Props): ReactElement {
  const map = useRef<MapHandle>(null);

  async function selectLoop(loop: PointPx[]): Promise<void> {
    if (map.current) draft.select({ loop: await map.current.toLatLon(loop) });
  }

  async function selectAt({ x, y }: PointPx): Promise<void> {
    if (!map.current) return;
    const [place, beside] = await map.current.toLatLon([
      { x, y },
      { x: x + 1, y },
    ]);
    draft.select(tapAt(place, beside));
  }

  return (
    <>
      <MapView
        ref={map}
        label="The day’s footprints"
        initialCamera={bounds ? { bounds } : WHOLE_WORLD}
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
        <DraftLayers
          pieces={draft.pieces}
          selection={draft.selection}
          join={draft.join}
        />
      </MapView>
      {isLassoOn && <Lasso onDrawn={selectLoop} onTapped={selectAt} />}
    </>
  );
}
