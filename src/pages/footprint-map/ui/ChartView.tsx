import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { isIsland, type Region } from '@/entities/region/lib/region';
import { useVisits } from '@/entities/region/model/useRegions';
import { useFormats } from '@/entities/settings/model/useSettings';
import type { Bounds } from '@/shared/geo/sphere';
import type { StackRoutes } from '@/shared/navigation/routes';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { MapPage } from '@/shared/ui/MapPage';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';

import type { Chart } from '../lib/chart';
import { BacklogNotice } from './BacklogNotice';
import { ChartSheet } from './ChartSheet';
import { Choropleth } from './Choropleth';

const MAP_SHARE = 0.46;

/** A choropleth above the list of the same regions. */
export function ChartView({
  chart,
  bounds,
  lead,
}: {
  chart: UseQueryResult<Chart>;
  bounds?: Bounds;
  lead?: ReactNode;
}): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const isFocused = useIsFocused();
  const { locale } = useFormats();
  const visits = useVisits();
  const open = useCallback(
    (region: Region) => {
      // A second tap can land here before the screen of the first has covered this one.
      if (!navigation.isFocused()) return;
      navigation.push(isIsland(region) ? 'Island' : 'Region', {
        regionId: region.id,
      });
    },
    [navigation]
  );
  const loaded = chart.data &&
    visits.data && { chart: chart.data, visits: visits.data, onOpen: open };

  return (
    <DoubleTapGuard step={isFocused} className="flex-1">
      <MapPage
        mapShare={MAP_SHARE}
        lead={lead}
        notices={<BacklogNotice />}
        renderMap={(coveredPx) =>
          loaded &&
          bounds && (
            <Choropleth {...loaded} bounds={bounds} coveredPx={coveredPx} />
          )
        }
      >
        {chart.isError || visits.isError ? (
          <ReadFailed
            what="your regions"
            onRetry={() => Promise.all([chart.refetch(), visits.refetch()])}
          />
        ) : loaded ? (
          <ChartSheet {...loaded} locale={locale} />
        ) : (
          <Skeleton blocks={['h-8 w-1/2', 'h-5', 'h-cover']} />
        )}
      </MapPage>
    </DoubleTapGuard>
  );
}
