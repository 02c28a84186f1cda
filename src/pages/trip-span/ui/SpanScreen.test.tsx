import { fireEventAsync, screen } from '@testing-library/react-native';

import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { press, renderTripScreens } from '@tools/support/renderTripScreens';
import { openJournal } from '@tools/support/testJournal';

const swipe = (name, actionName) =>
  fireEventAsync(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('a screen reader can trim a card, and a failed save keeps the choice', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 1200));
  await renderTripScreens(journal, { route: 'TripCard', tripId });
  await press('More');
  await press('Adjust start and end');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  await swipe('Start', 'increment');
  await swipe('End', 'decrement');
  await screen.findByLabelText('Duration: 18 min');

  const exec = (sql) => journal.db.write((tx) => tx.exec(sql));
  await exec(
    `CREATE TRIGGER full BEFORE INSERT ON unsettled_trips BEGIN SELECT raise(ABORT, 'disk is full'); END`
  );
  await press('Save');
  await screen.findByText('Could not adjust the trip');
  await press('OK');
  await exec('DROP TRIGGER full');
  await press('Save');
  await screen.findByRole('button', { name: 'Share trip' });
  await screen.findByLabelText('Duration: 18 min');
});

test('Make a trip offers the day from setting out to arriving, and only days of always-on', async () => {
  const journal = await openJournal();
  const stand = (fromS, eastM) =>
    Array.from({ length: 120 }, (_, at) => fixAt(fromS + at * 10, eastM));
  await journal.at(START_TS).setEveryday('on');
  await journal.deliver([
    ...stand(0, 0),
    ...walkEast(1200, 2400),
    ...stand(2410, 1800),
  ]);
  await journal.recorder.setEveryday('off');
  await journal.recordTrip(walkEast(200_000, 200_100));
  await renderTripScreens(journal, { route: 'MakeTrip' });
  await screen.findByLabelText(/^Duration: (19|20|21) min/);
  expect(screen.getByRole('button', { name: 'Later day' })).toBeDisabled();
  await press('Make trip');
  await screen.findByRole('button', { name: 'Share trip' });
  await screen.findByLabelText(/^Distance: 1\.1\d mi/);
});
