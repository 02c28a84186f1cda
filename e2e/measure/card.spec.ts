import { openFromSettings } from '../support/importing';
import {
  button,
  choose,
  figure,
  onboard,
  openTab,
  reviewScreen,
  shown,
} from '../support/journey';
import { loadDatabase, loadHistory } from './loadHistory';
import { test } from './onDisk';
import { createStopwatch } from './stopwatch';

/** A `fog-map.db` that an earlier release wrote. */
const RELEASED_DATABASE = process.env.RELEASED_DATABASE;

const OPENINGS = {
  ...Object.fromEntries(
    ['day', 'decade'].map((history) => [
      history,
      async (page) => {
        await loadHistory(page, history);
        await onboard(page, 'Not now');
      },
    ])
  ),
  ...(RELEASED_DATABASE && {
    async released(page) {
      await loadDatabase(page, RELEASED_DATABASE);
      await page.goto('/');
      await button(page, 'Continue').click();
      await button(page, 'Not now').click();
      await reviewScreen(page, 'released-map');
    },
  }),
};

for (const [history, open] of Object.entries(OPENINGS)) {
  test(`the card's tools, on the history "${history}"`, async ({ page }) => {
    test.setTimeout(1_200_000);
    await open(page);
    const { figures, time, tapping } = createStopwatch(page);
    const downloading = (act) => () =>
      Promise.all([page.waitForEvent('download', { timeout: 300_000 }), act()]);
    const distance = figure(page, 'Distance').filter({ visible: true });
    const fromMenu = async (name) => {
      await button(page, 'More').click();
      return () => choose(page, name);
    };

    await openTab(page, 'Trips');
    await reviewScreen(page, `${history}-trips`);
    const search = page.getByRole('searchbox');
    await time(
      'searchMs',
      () => search.fill('atlantis'),
      shown(page, 'No trip found')
    );
    await search.fill('');
    await page.getByTestId('trip-list-card').first().click();
    await distance.waitFor();
    await reviewScreen(page, `${history}-card`);

    await time('shareMs', tapping('Share trip'), button(page, 'Share picture'));
    await reviewScreen(page, `${history}-share`);
    await time('pictureMs', downloading(tapping('Share picture')));
    await button(page, 'Back').click();

    await button(page, 'More').click();
    await choose(page, 'Export GPX');
    await time(
      'gpxMs',
      downloading(() => choose(page, 'Export'))
    );

    await time(
      'adjustMs',
      await fromMenu('Adjust start and end'),
      page.getByTestId('span-slider')
    );
    for (let nudge = 0; nudge < 6; nudge++)
      await button(page, 'End earlier').click();
    await reviewScreen(page, `${history}-adjust`);
    await time('trimMs', tapping('Save'), button(page, 'Share trip'));
    await button(page, 'Back').click();

    await time(
      'makeMs',
      tapping('Make a trip'),
      page.getByTestId('span-slider').or(shown(page, /^No always-on/))
    );
    await reviewScreen(page, `${history}-make`);
    await button(page, 'Back').click();

    await openFromSettings(page, 'Import Footprints');
    await reviewScreen(page, `${history}-imports`);
    await button(page, 'Back').click();

    await openFromSettings(page, 'Export all');
    await time(
      'exportAllMs',
      tapping('Make the zip'),
      shown(page, /^Your zip is ready/)
    );
    console.log(JSON.stringify({ history, ...figures }));
  });
}
