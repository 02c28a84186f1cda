import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/time/clock';
import { START_TS, walkEast } from '@tools/support/fixes';
import { press, renderTripScreens } from '@tools/support/renderTripScreens';
import { openJournal } from '@tools/support/testJournal';

const route = 'ActiveTrip';

test('a pause holds the timer, and Finish leads to the card', async () => {
  const journal = await openJournal();
  await journal.at(START_TS).start();
  await journal.deliver(walkEast(0, 120));
  await renderTripScreens(journal, { route });
  await press('Pause');
  await screen.findByText('Trip paused');
  journal.clock.ts += 5 * MINUTE_MS;
  await press('Resume');
  await screen.findByText('Recording');
  expect(screen.getByLabelText('Elapsed: 2:00')).toBeOnTheScreen();

  await press('Finish');
  await press('Finish trip');
  await screen.findByLabelText('Duration: 2 min');
});

test('with no open trip it returns to the map', async () => {
  await renderTripScreens(await openJournal(), { route });
  expect(await screen.findByText('Start Trip')).toBeOnTheScreen();
});
