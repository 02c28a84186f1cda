import { screen } from '@testing-library/react-native';

import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import { START_TS, walkEast } from '@tools/support/fixes';
import { press, renderTripScreens } from '@tools/support/renderTripScreens';
import { openJournal } from '@tools/support/testJournal';

test('Start Trip starts one and opens it', async () => {
  const journal = await openJournal();
  journal.at(START_TS);
  await renderTripScreens(journal);
  await press('Start Trip');
  await screen.findByText('Recording');
  expect(await journal.db.read(readOpenTrip)).toMatchObject({
    startTs: START_TS,
  });
});

test('with location refused, no trip can be started', async () => {
  await renderTripScreens(await openJournal(), { grant: 'denied' });
  expect(
    await screen.findByRole('button', { name: 'Start Trip' })
  ).toBeDisabled();
});

test('an open trip takes the place of Start Trip, and leads back to it', async () => {
  const journal = await openJournal();
  await journal.at(START_TS).start();
  await journal.deliver(walkEast(0, 100));
  await renderTripScreens(journal);
  await screen.findByText(/^1:40 · \d+ ft$/);
  expect(screen.queryByText('Start Trip')).toBeNull();
  await press(/Trip in progress/);
  await screen.findByLabelText('Elapsed: 1:40');
});
