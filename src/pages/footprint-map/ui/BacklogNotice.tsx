import { Hourglass } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { REGIONS_TOPIC } from '@/entities/region/lib/region';
import { countBacklog } from '@/entities/region/lib/visitStore';
import { useStored } from '@/shared/db/useStored';
import { Notice } from '@/shared/ui/Notice';

export function BacklogNotice(): ReactNode {
  const { data: count } = useStored([REGIONS_TOPIC, 'backlog'], countBacklog);
  if (!count) return null;
  const routes = count === 1 ? '1 route' : `${count} routes`;
  return (
    <Notice icon={Hourglass} text={`Still finding the regions of ${routes}`} />
  );
}
