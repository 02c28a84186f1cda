import { MINUTE_MS } from '@/shared/time/clock';
import { openJournal } from '@tools/support/testJournal';
import { START_TS, walkEast } from '@tools/support/fixes';

import { readTrip } from './tripStore';
import { describeTrip } from './tripText';

async function caveatAfter(silentMs) {
  const journal = await openJournal();
  const tripId = await journal.at(START_TS).start();
  await journal.deliver(walkEast(0, 240));
  await journal.at(START_TS + 4 * MINUTE_MS + silentMs).finish();
  const trip = await journal.db.read((reader) => readTrip(reader, tripId));
  return describeTrip(trip, { units: 'metric', locale: 'en-GB' }).caveat;
}

test('the card says when its average leaves out part of the duration', async () => {
  expect(await caveatAfter(20_000)).toBeNull();
  expect(await caveatAfter(5 * MINUTE_MS)).toBe(
    'The average leaves out 5 min without GPS.'
  );
});
