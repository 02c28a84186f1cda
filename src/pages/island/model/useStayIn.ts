import { AtlasContext } from '@/entities/region/model/useRegions';
import { BELIEVED_PLACE_TOPIC } from '@/features/recording/lib/believedPlace';
import { prolongStay, type Stay } from '@/features/recording/lib/stay';
import { useRecordingStatus } from '@/features/recording/model/RecordingContext';
import { useStored } from '@/shared/db/useStored';
import { useRequired } from '@/shared/react/useRequired';

import { readStayIn } from '../lib/visitDates';

/** Null unless the user is being recorded in this area now. */
export function useStayIn(regionId: string): Stay | null {
  const atlas = useRequired(AtlasContext);
  const lastFix = useRecordingStatus((status) => status.lastFix);
  const { data: stay } = useStored(
    [BELIEVED_PLACE_TOPIC, 'stay', regionId],
    (reader) => readStayIn(reader, atlas, regionId)
  );
  return stay ? prolongStay(stay, lastFix) : null;
}
