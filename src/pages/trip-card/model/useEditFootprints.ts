import { useNavigation } from '@react-navigation/native';

import { readRoutePage } from '@/entities/footprint/lib/reading/pointReader';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useAction, type Work } from '@/shared/ui/useAction';

/** Opens the day of the trip's first point, which can be later than that of its start. */
export function useEditFootprints(tripId: number): Work {
  const db = useDatabase();
  const navigation = useNavigation();
  return useAction('Could not open the footprints', async () => {
    const [first] = await db.read((reader) =>
      readRoutePage(reader, tripId, null)
    );
    navigation.navigate('EditFootprints', first && { dayTs: first.ts });
  });
}
