import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { TRIPS_TOPIC } from '@/entities/trip/lib/trip';
import { readTrip, updateTrip } from '@/entities/trip/lib/tripStore';
import { DatabaseContext } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import { walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { createQueryClient } from './queryClient';

async function tripOf(distanceM) {
  const { db, recordTrip } = await openJournal();
  const id = await recordTrip(walkEast(0, 10));
  const setDistance = (distanceM) =>
    act(() => db.write((tx) => updateTrip(tx, id, { distanceM })));
  await setDistance(distanceM);
  const client = createQueryClient(db);
  const { queries } = client.getDefaultOptions();
  client.setDefaultOptions({ queries: { ...queries, gcTime: Infinity } });

  /** `until` gives each distance that the screen has shown, in order. */
  function open() {
    const shown = [] as (number | undefined)[];
    const { unmount } = renderHook(
      () =>
        shown.push(
          useStored([TRIPS_TOPIC, id], (reader) => readTrip(reader, id)).data
            ?.distanceM
        ),
      {
        wrapper: ({ children }) => (
          <QueryClientProvider client={client}>
            <DatabaseContext value={db}>{children}</DatabaseContext>
          </QueryClientProvider>
        ),
      }
    );
    const until = async (wantedM) => {
      await waitFor(() => expect(shown).toContain(wantedM));
      return shown.filter((one, at) => at === 0 || one !== shown[at - 1]);
    };
    return { until, close: unmount };
  }
  return { open, setDistance };
}

test('a screen that opens again never shows what was stored before a change', async () => {
  const { open, setDistance } = await tripOf(560);
  const card = open();
  await card.until(560);
  card.close();
  await setDistance(240);
  expect(await open().until(240)).toEqual([undefined, 240]);
});

test('one that stays open goes from the old to the new with no blank between', async () => {
  const { open, setDistance } = await tripOf(560);
  const card = open();
  await card.until(560);
  await setDistance(240);
  expect(await card.until(240)).toEqual([undefined, 560, 240]);
});
