import type { ReactElement } from 'react';

import { REGIONS_TOPIC } from '@/entities/region/lib/region';
import { useAtlas } from '@/entities/region/model/useRegions';
import { useStored } from '@/shared/db/useStored';

import { chartWorld } from '../lib/chart';
import { frameWorld, readWalkedPlaces } from '../lib/worldFrame';
import { ChartView } from './ChartView';

const UNWALKED_FRAME = frameWorld([]);

export function FootprintMapPage(): ReactElement {
  const frame = useStored([REGIONS_TOPIC, 'frame'], async (reader) =>
    frameWorld(await readWalkedPlaces(reader))
  );
  return (
    <ChartView
      chart={useAtlas(['world'], chartWorld)}
      bounds={frame.data ?? (frame.isError ? UNWALKED_FRAME : undefined)}
    />
  );
}
