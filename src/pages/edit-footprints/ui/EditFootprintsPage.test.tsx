import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { readTrip } from '@/entities/trip/lib/tripStore';
import { finishEdits } from '@/features/editing/lib/editWriter';
import { ClockContext } from '@/shared/time/useClock';
import { Button } from '@/shared/ui/Button';
import { DialogHost } from '@/shared/ui/DialogHost';
import { fixAt } from '@tools/support/fixes';
import { renderPage } from '@tools/support/media/renderPage';
import { press } from '@tools/support/renderTripScreens';
import { openJournal } from '@tools/support/testJournal';

jest.mock('@/shared/map/mapbox', () => ({
  ...jest.requireActual('@/shared/map/mapbox'),
  MAPBOX_TOKEN: 'pk.test',
}));

const { EditFootprintsPage } = jest.requireActual('./EditFootprintsPage');
const Stack = createNativeStackNavigator();
const SIZE = { width: 390, height: 500 };

function Home({ navigation }) {
  return <Button label="Edit" onPress={() => navigation.navigate('Editor')} />;
}

/** Circles the western quarter of the map. */
async function deleteTheStart() {
  await fireEventAsync(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: SIZE },
  });
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Lasso' }));
  for (const [event, locationX, locationY] of [
    ['onResponderGrant', 0, 0],
    ['onResponderMove', SIZE.width / 4, 0],
    ['onResponderMove', SIZE.width / 4, SIZE.height],
    ['onResponderRelease', 0, SIZE.height],
  ])
    await act(async () =>
      screen
        .getByTestId('lasso')
        .props[event]({ nativeEvent: { locationX, locationY } })
    );
  await screen.findByText(/points selected in 1 segment/);
  await press('Delete');
}

test('Back during a long trip’s save waits until its card has the new distance', async () => {
  const { db, clock, recordTrip } = await openJournal();
  const tripId = await recordTrip(
    Array.from({ length: 9000 }, (_, at) => fixAt(at * 2, at * 12))
  );
  const distanceOf = async () =>
    (await db.read((reader) => readTrip(reader, tripId))).distanceM;
  const beforeM = await distanceOf();
  let onLeavingM;
  let gate = Promise.resolve();
  await renderPage(
    { ...db, write: (job) => gate.then(() => db.write(job)) },
    <ClockContext value={clock}>
      <Stack.Navigator
        screenListeners={{ state: () => (onLeavingM = distanceOf()) }}
      >
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Editor" component={EditFootprintsPage} />
      </Stack.Navigator>
      <DialogHost />
    </ClockContext>
  );
  await press('Edit');
  await deleteTheStart();

  let openGate;
  gate = new Promise((resolve) => (openGate = resolve));
  await press('Save');
  await press('Save and shorten');
  await press('Back');
  expect(screen.getByTestId('map-frame')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your edits?')).toBeNull();

  openGate();
  await screen.findByRole('button', { name: 'Edit' });
  expect(await onLeavingM).toBeLessThan(0.9 * beforeM);
  await act(() => finishEdits(db));
});
