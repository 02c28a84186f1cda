import type { ReactElement } from 'react';

import { useAtlas } from '@/entities/region/model/useRegions';
import type { PageProps } from '@/shared/navigation/routes';
import { BackButton } from '@/shared/ui/BackButton';

import { chartRegion } from '../lib/chart';
import { ChartView } from './ChartView';

export function RegionPage({ route }: PageProps<'Region'>): ReactElement {
  const { regionId } = route.params;
  const chart = useAtlas(['chart', regionId], (atlas) =>
    chartRegion(atlas, regionId)
  );
  return (
    <ChartView
      chart={chart}
      bounds={chart.data?.bounds}
      lead={<BackButton />}
    />
  );
}
