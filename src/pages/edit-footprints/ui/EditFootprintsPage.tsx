import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Footprints } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { readDay } from '@/features/editing/lib/days';
import { useDatabase } from '@/shared/db/DatabaseContext';
import type { PageProps } from '@/shared/navigation/routes';
import { useClock } from '@/shared/time/useClock';
import { Page, PageBody } from '@/shared/ui/Page';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed, StateMessage } from '@/shared/ui/StateMessage';

import { DayEditor } from './DayEditor';

export function EditFootprintsPage({
  route,
}: PageProps<'EditFootprints'>): ReactElement {
  const db = useDatabase();
  const clock = useClock();
  const [visit, setVisit] = useState({
    ts: route.params?.dayTs ?? null,
    count: 0,
  });
  // Read once for each visit and not on each commit, or a new fix would wipe the unsaved edits.
  const day = useQuery({
    queryKey: ['edited-day', visit],
    queryFn: () => readDay(db, visit.ts, clock),
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  if (day.data)
    return (
      <DayEditor
        day={day.data}
        isLoading={day.isPlaceholderData}
        onOpenDay={(ts) => setVisit(({ count }) => ({ ts, count: count + 1 }))}
      />
    );
  return (
    <Page title="Edit Footprints" back>
      <PageBody>
        {day.isError ? (
          <ReadFailed what="the footprints" onRetry={day.refetch} />
        ) : day.isPending ? (
          <Skeleton blocks={['h-cover', 'h-button', 'h-button']} />
        ) : (
          <StateMessage
            icon={Footprints}
            title="No footprints yet"
            detail="Record a trip or import a file. You can then repair its route here."
          />
        )}
      </PageBody>
    </Page>
  );
}
