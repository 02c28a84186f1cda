import { offsetBy } from '@/shared/geo/sphere';
import { gpxOf } from '@tools/support/trackFiles';

import {
  connect,
  PASSPHRASE,
  restoreWith,
  setPassphrase,
} from '../support/backingUp';

import { standAt } from '../support/fixtures';
import { chooseFile, openFromSettings } from '../support/importing';
import {
  button,
  choose,
  figure,
  MUNICH,
  onboard,
  openTab,
  reviewScreen,
  shown,
} from '../support/journey';
import { loadHistory } from './loadHistory';
import { test } from './onDisk';
import { createStopwatch } from './stopwatch';

const spiral = Array.from({ length: 20_000 }, (_, step) => ({
  ...offsetBy(
    MUNICH,
    (300 + step / 8) * Math.cos(step / 400),
    (300 + step / 8) * Math.sin(step / 400)
  ),
  ts: Date.UTC(2026, 2, 1) + step * 1000,
}));

for (const history of ['day', 'decade']) {
  test(`features with a ${history} of history`, async ({ page }) => {
    test.setTimeout(1_200_000);
    await loadHistory(page, history);
    await onboard(page, 'Not now');
    const { figures, time, tapping } = createStopwatch(page);

    await time(
      'footprintsMs',
      () => openTab(page, 'Footprints'),
      button(page, /^Germany/)
    );
    await reviewScreen(page, `${history}-footprints`);
    await button(page, /^Germany/).click();
    await time('islandMs', tapping('Bavaria'), page.getByLabel(/as an island/));

    await reviewScreen(page, `${history}-island`);
    await button(page, 'Back').click();
    await button(page, 'Back').click();

    await time(
      'editorMs',
      () => openFromSettings(page, 'Edit Footprints'),
      shown(page, /^\d+ segments?\./)
    );
    await reviewScreen(page, `${history}-editor`);
    await button(page, 'Back').click();

    await openFromSettings(page, 'Backup & Storage');
    await connect(page);
    await setPassphrase(page);
    await time('backupMs', tapping('Back up now'), page.getByRole('dialog'));
    await shown(page, 'Backup complete').waitFor();
    await choose(page, 'OK');
    await button(page, 'Back').click();

    await openFromSettings(page, 'Import Footprints');
    await time(
      'previewMs',
      () => chooseFile(page, 'spiral.gpx', gpxOf(spiral)),
      figure(page, 'Points')
    );
    await time('importMs', tapping('Import'), button(page, 'Import more'));
    await button(page, 'Back').click();

    await openTab(page, 'Trips');
    await page.getByTestId('trip-list-card').first().click();
    await time(
      'replayMs',
      tapping('Play replay'),
      shown(page, /^\d+:\d\d · [1-9]/)
    );
    await button(page, 'Pause replay').click();
    await reviewScreen(page, `${history}-card`);
    await button(page, 'More').click();
    await choose(page, 'Delete trip');
    await time(
      'deleteMs',
      () => choose(page, 'Delete trip'),
      page.getByRole('tab', { name: 'Trips' })
    );

    await openFromSettings(page, 'Backup & Storage');
    await button(page, 'Restore').click();
    await button(page, /This install$/).click();
    await time(
      'restoreMs',
      () => restoreWith(page, PASSPHRASE),
      shown(page, /^Backup restored|^Could not/)
    );
    await shown(page, 'Backup restored').waitFor();
    await choose(page, 'OK');
    await button(page, 'Back').click();

    await page.context().grantPermissions(['geolocation']);
    await standAt(page, MUNICH);
    await openTab(page, 'Map');
    await time('startMs', tapping('Start Trip'), button(page, 'Pause'));
    for (const [name, eastM] of Object.entries({
      firstStepMs: 20,
      nextStepMs: 40,
    }))
      await time(
        name,
        () => standAt(page, offsetBy(MUNICH, eastM, 0)),
        shown(page, new RegExp(`^${eastM} m$`))
      );
    await time('pauseMs', tapping('Pause'), button(page, 'Resume'));
    await button(page, 'Finish').click();
    await time(
      'finishMs',
      () => choose(page, 'Finish trip'),
      page.getByLabel('Trip title')
    );
    console.log(JSON.stringify({ history, ...figures }));
  });
}
