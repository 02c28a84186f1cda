import { keepRegionsCaughtUp } from '@/entities/footprint/lib/regionBacklog';
import { keepBoundariesForOffline } from '@/entities/region/model/boundaryFiles';
import { RegionPage } from '@/pages/footprint-map/ui/RegionPage';
import { IslandPage } from '@/pages/island/ui/IslandPage';

import boundaries from '../../../assets/boundaries/version.json';
import { Stack } from '../ui/stack';
import type { Wiring } from './wiring';

export const regions: Wiring = {
  screens: (
    <>
      <Stack.Screen name="Region" component={RegionPage} />
      <Stack.Screen name="Island" component={IslandPage} />
    </>
  ),
  async onLaunch({ db }) {
    keepBoundariesForOffline();
    keepRegionsCaughtUp(db, boundaries.version);
  },
};
