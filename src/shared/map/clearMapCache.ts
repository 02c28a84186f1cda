import { clearData } from '@rnmapbox/maps';

import { CAN_DRAW_MAP } from './MapView';

/** The tiles that Mapbox has kept would show where the user has looked. */
export async function clearMapCache(): Promise<void> {
  if (CAN_DRAW_MAP) await clearData();
}
