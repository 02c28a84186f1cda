import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { RegionVisit } from '@/entities/region/lib/region';
import {
  AtlasContext,
  useAtlas,
  useVisits,
} from '@/entities/region/model/useRegions';
import { RegionHeading } from '@/entities/region/ui/RegionHeading';
import { useFormats } from '@/entities/settings/model/useSettings';
import { readStreets } from '@/features/regions/lib/regionStreets';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { formatMoment } from '@/shared/format/dates';
import type { PageProps } from '@/shared/navigation/routes';
import { useRequired } from '@/shared/react/useRequired';
import { useClock } from '@/shared/time/useClock';
import { BackButton } from '@/shared/ui/BackButton';
import { MapPage } from '@/shared/ui/MapPage';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';

import { shapeIsland } from '../lib/island';
import { IslandMap } from './IslandMap';

export function IslandPage({ route }: PageProps<'Island'>): ReactElement {
  const { regionId } = route.params;
  const db = useDatabase();
  const atlas = useRequired(AtlasContext);
  const island = useAtlas(['island', regionId], () =>
    shapeIsland(atlas, regionId)
  );
  const visits = useVisits();
  const [streetsShare, setStreetsShare] = useState(0);
  // Read afresh at each opening, and not for each point that is recorded meanwhile.
  const streets = useQuery({
    queryKey: ['streets', regionId],
    queryFn: () => readStreets(db, atlas, regionId, setStreetsShare),
    gcTime: 0,
    structuralSharing: false,
  });
  const queries = [island, visits, streets];

  return (
    <MapPage
      lead={<BackButton />}
      renderMap={(coveredPx) =>
        island.data &&
        streets.data && (
          <IslandMap
            island={island.data}
            streets={streets.data}
            coveredPx={coveredPx}
          />
        )
      }
    >
      {queries.some(({ isError }) => isError) ? (
        <ReadFailed
          what="this island"
          onRetry={() => queries.forEach(({ refetch }) => refetch())}
        />
      ) : island.data && visits.data ? (
        <>
          <RegionHeading
            title={island.data.place[0].name}
            within={island.data.place.slice(1)}
          />
          {streets.isPending && (
            <ProgressBar label="Drawing your streets" share={streetsShare} />
          )}
          <VisitDates visit={visits.data.find(({ id }) => id === regionId)} />
        </>
      ) : (
        <Skeleton blocks={['h-8 w-1/2', 'h-button', 'h-button']} />
      )}
    </MapPage>
  );
}

function VisitDates({ visit }: { visit?: RegionVisit }): ReactElement {
  const formats = useFormats();
  const clock = useClock();
  const dateOf = (ts: number) =>
    formatMoment(
      { ts, utcOffsetMin: clock.utcOffsetMin(ts) },
      'shortDate',
      formats
    );
  return visit ? (
    <RowGroup>
      <Row label="First visit" value={dateOf(visit.firstTs)} />
      <Row label="Last visit" value={dateOf(visit.lastTs)} />
    </RowGroup>
  ) : (
    <Text tone="faint">
      Not visited yet. Once you pass through, your streets appear here.
    </Text>
  );
}
