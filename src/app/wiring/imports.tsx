import { discardStagedImports } from '@/entities/footprint/lib/importStore';
import { settleImports } from '@/features/import/lib/importTracks';
import { EditFootprintsPage } from '@/pages/edit-footprints/ui/EditFootprintsPage';
import { ImportPage } from '@/pages/import/ui/ImportPage';
import { clearLibraryCaches } from '@/shared/files/clearLibraryCaches';

import { Stack } from '../ui/stack';
import type { Wiring } from './wiring';

export const imports: Wiring = {
  screens: (
    <>
      <Stack.Screen name="Import" component={ImportPage} />
      <Stack.Screen
        name="EditFootprints"
        component={EditFootprintsPage}
        // The swipe back would take strokes of the lasso.
        options={{ gestureEnabled: false }}
      />
    </>
  ),
  async onLaunch({ db }) {
    clearLibraryCaches(['DocumentPicker']);
    await db.write(discardStagedImports);
    await settleImports(db);
  },
};
