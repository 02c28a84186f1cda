import { CloudFog, Pause } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Row, RowGroup } from '@/shared/ui/Rows';

/** A row with nothing to say is left out. */
export function TripDetails({
  newGround,
  paused,
}: {
  newGround: string | null;
  paused: string | null;
}): ReactNode {
  return (
    (newGround ?? paused) && (
      <RowGroup>
        {newGround && (
          <Row icon={CloudFog} label="New ground" value={newGround} />
        )}
        {paused && <Row icon={Pause} label="Time paused" value={paused} />}
      </RowGroup>
    )
  );
}
