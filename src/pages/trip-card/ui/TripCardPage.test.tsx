import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { readTrip } from '@/entities/trip/lib/tripStore';
import { walkEast } from '@tools/support/fixes';
import { press, renderTripScreens } from '@tools/support/renderTripScreens';
import { openJournal } from '@tools/support/testJournal';

const route = 'TripCard';

test('it shows the figures and saves a title', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 1200));
  await renderTripScreens(journal, { route, tripId });
  await screen.findByLabelText('Duration: 20 min');
  expect(screen.getByLabelText('Distance: 1.12 mi')).toBeOnTheScreen();

  await fireEventAsync.changeText(screen.getByLabelText('Trip title'), 'Isar');
  await waitFor(async () =>
    expect(await journal.db.read((db) => readTrip(db, tripId))).toMatchObject({
      title: 'Isar',
    })
  );
});

test('a failed read can be tried again', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 120));
  const rename = (from, to) =>
    journal.db.write((tx) =>
      tx.run(`ALTER TABLE trips RENAME ${from} TO ${to}`)
    );
  await rename('state', 'hidden');
  await renderTripScreens(journal, { route, tripId });
  await screen.findByText('Could not load the trip');
  await rename('hidden', 'state');
  await press('Try again');
  expect(await screen.findByLabelText('Duration: 2 min')).toBeOnTheScreen();
});

test('Delete lies behind More, and asks first', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 120));
  await renderTripScreens(journal, { route, tripId });
  await press('More');
  await press('Delete trip');
  await screen.findByText('Delete this trip?');
  expect(await journal.db.read((db) => readTrip(db, tripId))).not.toBeNull();
  await press('Delete trip');
  expect(await screen.findByText('This trip was deleted')).toBeOnTheScreen();
});
