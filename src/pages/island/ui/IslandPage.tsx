import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { REGIONS_TOPIC } from '@/entities/region/lib/region';
import { AtlasContext, useAtlas } from '@/entities/region/model/useRegions';
import { RegionHeading } from '@/entities/region/ui/RegionHeading';
import { useFormats } from '@/entities/settings/model/useSettings';
import { readStreets } from '@/features/regions/lib/regionStreets';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import type { PageProps } from '@/shared/navigation/routes';
import { useRequired } from '@/shared/react/useRequired';
import { BackButton } from '@/shared/ui/BackButton';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { MapPage } from '@/shared/ui/MapPage';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';

import { shapeIsland } from '../lib/island';
import { datesOf, readVisitEnds } from '../lib/visitDates';
import { useStayIn } from '../model/useStayIn';
import { IslandMap } from './IslandMap';
import { VisitDates } from './VisitDates';

export function IslandPage({ route }: PageProps<'Island'>): ReactElement {
  const { regionId } = route.params;
  const db = useDatabase();
  const atlas = useRequired(AtlasContext);
  const island = useAtlas(['island', regionId], () =>
    shapeIsland(atlas, regionId)
  );
  const ends = useStored([REGIONS_TOPIC, 'ends', regionId], (reader) =>
    readVisitEnds(reader, regionId)
  );
  const stay = useStayIn(regionId);
  const formats = useFormats();
  const [framesStreets, setFramesStreets] = useState(false);
  const [streetsShare, setStreetsShare] = useState(0);
  // Read afresh at each opening, and not for each point that is recorded meanwhile.
  const streets = useQuery({
    queryKey: ['streets', regionId],
    queryFn: () => readStreets(db, atlas, regionId, setStreetsShare),
    gcTime: 0,
    structuralSharing: false,
  });
  const queries = [island, ends, streets];

  return (
    <MapPage
      lead={<BackButton />}
      renderMap={(coveredPx) =>
        island.data &&
        streets.data && (
          <IslandMap
            island={island.data}
            streets={streets.data}
            framesStreets={framesStreets}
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
      ) : island.data && ends.isSuccess ? (
        <>
          <RegionHeading
            title={island.data.place[0].name}
            within={island.data.place.slice(1)}
          />
          {streets.isPending && (
            <ProgressBar label="Drawing your streets" share={streetsShare} />
          )}
          <VisitDates
            dates={ends.data && datesOf(ends.data, stay)}
            formats={formats}
          />
          {!!streets.data?.length && (
            <DoubleTapGuard step={framesStreets}>
              <Button
                kind="outline"
                label={
                  framesStreets ? 'Show the whole area' : 'Show my streets'
                }
                onPress={() => setFramesStreets(!framesStreets)}
              />
            </DoubleTapGuard>
          )}
        </>
      ) : (
        <Skeleton blocks={['h-8 w-1/2', 'h-button', 'h-button']} />
      )}
    </MapPage>
  );
}
