import { useFocusEffect } from '@react-navigation/native';
import { Hourglass } from 'lucide-react-native';
import { useCallback, type ReactNode } from 'react';

import { countBacklog } from '@/entities/region/lib/backlogStore';
import {
  REGIONS_TOPIC,
  REGIONS_WANTED_TOPIC,
} from '@/entities/region/lib/region';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import { Notice } from '@/shared/ui/Notice';

/** Has the backlog worked off when the screen opens, and says what is left of it. */
export function BacklogNotice(): ReactNode {
  const db = useDatabase();
  useFocusEffect(useCallback(() => db.announce([REGIONS_WANTED_TOPIC]), [db]));
  const { data: count } = useStored([REGIONS_TOPIC, 'backlog'], countBacklog);
  if (!count) return null;
  const routes = count === 1 ? '1 route' : `${count} routes`;
  return (
    <Notice icon={Hourglass} text={`Still finding the regions of ${routes}`} />
  );
}
