import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { readTrip } from '@/entities/trip/lib/tripStore';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { press, renderTripScreens } from '@tools/support/renderTripScreens';
import { openJournal } from '@tools/support/testJournal';

const route = 'TripCard';

test('it shows the figures and saves a title', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 1200));
  await renderTripScreens(journal, { route, tripId });
  await screen.findByLabelText('Duration: 20 min');
  expect(screen.getByLabelText('Distance: 1.12 mi')).toBeOnTheScreen();

  for (const idle of ['Timeline', 'Time paused', /stopped/])
    expect(screen.queryByText(idle)).toBeNull();

  await fireEventAsync.changeText(screen.getByLabelText('Trip title'), 'Isar');
  await waitFor(async () =>
    expect(await journal.db.read((db) => readTrip(db, tripId))).toMatchObject({
      title: 'Isar',
    })
  );
});

async function dayWithLunch() {
  const journal = await openJournal();
  const cafe = fixAt(0, 900);
  const tripId = await journal.recordTrip([
    ...walkEast(0, 600),
    ...walkEast(4200, 4500, cafe),
  ]);
  return { journal, tripId };
}

test('it tells the day without its points, and a tapped leg moves the replay until it is scrubbed back', async () => {
  const { journal, tripId } = await dayWithLunch();
  const rename = (from, to) =>
    journal.db.write((tx) => tx.run(`ALTER TABLE ${from} RENAME TO ${to}`));
  await rename('points', 'hidden');
  await renderTripScreens(journal, { route, tripId });
  await screen.findByLabelText('Moving time: 15 min');
  expect(screen.getByText('Stopped for 1 h')).toBeOnTheScreen();
  expect(screen.getByTestId('replay-total')).toHaveTextContent('1:15:00');

  await rename('hidden', 'points');
  await press(/0\.2\d mi/);
  await screen.findByText(/^1:(09:[45]|10:[01])\d · 0\.5\d mi$/);
  await screen.findByLabelText('Show the whole route');
  await fireEventAsync(
    screen.getByLabelText('Replay position'),
    'slidingComplete',
    0.2
  );
  expect(screen.getByTestId('replay-progress')).toHaveTextContent(
    '0:00 · 0 ft'
  );
});

test('an older trip gets its stops when it is first opened', async () => {
  const { journal, tripId } = await dayWithLunch();
  await journal.db.write((tx) => tx.run('DELETE FROM trip_timelines'));
  await renderTripScreens(journal, { route, tripId });
  expect(await screen.findByLabelText('Time stopped: 1 h')).toBeOnTheScreen();
});

test('a short, empty trip shows its seconds and says why it is empty', async () => {
  const journal = await openJournal();
  const tripId = await journal.at(START_TS).start();
  await journal.at(START_TS + 95_000).finish();
  await renderTripScreens(journal, { route, tripId });
  await screen.findByLabelText('Duration: 1 min 35 s');
  expect(screen.getByText(/^No GPS signal/)).toBeOnTheScreen();
  expect(screen.queryByText(/Replay|New ground|Avg/)).toBeNull();
});

test('a failed read can be tried again', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(walkEast(0, 120));
  const rename = (from, to) =>
    journal.db.write((tx) =>
      tx.run(`ALTER TABLE trips RENAME ${from} TO ${to}`)
    );
  await rename('state', 'hidden');
  const service = await renderTripScreens(journal, { route, tripId });
  await screen.findByText('Could not load the trip');
  await rename('hidden', 'state');
  // The recorder's read failed too, and it would try again after the test has ended.
  await act(() => service.syncDevice());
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
