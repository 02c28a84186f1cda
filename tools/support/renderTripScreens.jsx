/* global jest, afterAll */
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';

import {
  createRecordingService,
  IDLE_STATUS,
} from '@/features/recording/lib/recordingService';
import { RecordingContext } from '@/features/recording/model/RecordingContext';
import { ClockContext } from '@/shared/time/useClock';
import { DialogHost } from '@/shared/ui/DialogHost';

import { installPhotoPhone } from './media/fakePhotoPhone';
import { renderPage } from './media/renderPage';

jest.mock('@rnmapbox/maps', () => jest.requireActual('./fakeMapbox'));

const phone = installPhotoPhone('ios');
afterAll(() => phone.dispose());

const { ActiveTripPage } = jest.requireActual(
  '@/pages/active-trip/ui/ActiveTripPage'
);
const { FogMapPage } = jest.requireActual('@/pages/fog-map/ui/FogMapPage');
const { TripCardPage } = jest.requireActual(
  '@/pages/trip-card/ui/TripCardPage'
);
const { AdjustTripPage } = jest.requireActual(
  '@/pages/trip-span/ui/AdjustTripPage'
);
const { MakeTripPage } = jest.requireActual(
  '@/pages/trip-span/ui/MakeTripPage'
);
const Stack = createNativeStackNavigator();

/** Fog Map and the screens of a trip on a journal, with the real recording service. */
export async function renderTripScreens(
  { db, clock },
  { route = 'Tabs', tripId, grant = 'precise' } = {}
) {
  const status = createStore(() => IDLE_STATUS);
  const nothing = async () => null;
  const location = {
    readAccess: async () => ({ grant, always: true, servicesOn: true }),
    locate: nothing,
    start: nothing,
    stop: nothing,
  };
  const service = createRecordingService({
    db,
    clock,
    location,
    lockScreen: { show: nothing },
    onStatus: status.setState,
  });
  await service.setForeground(true);
  await renderPage(
    db,
    <ClockContext value={clock}>
      <RecordingContext value={{ service, location, status }}>
        <BottomSheetModalProvider>
          <Stack.Navigator initialRouteName={route}>
            <Stack.Screen name="Tabs" component={FogMapPage} />
            <Stack.Screen name="ActiveTrip" component={ActiveTripPage} />
            <Stack.Screen
              name="TripCard"
              component={TripCardPage}
              initialParams={{ tripId }}
            />
            <Stack.Screen name="AdjustTrip" component={AdjustTripPage} />
            <Stack.Screen name="MakeTrip" component={MakeTripPage} />
          </Stack.Navigator>
          <DialogHost />
        </BottomSheetModalProvider>
      </RecordingContext>
    </ClockContext>
  );
  return service;
}

/** It waits for buttons that ignore the second tap of a double tap. */
export async function press(name) {
  await screen.findByRole('button', { name });
  await waitFor(() => {
    if (screen.UNSAFE_queryAllByProps({ pointerEvents: 'box-only' }).length > 0)
      throw new Error('The buttons are still guarded.');
  });
  await fireEventAsync.press(screen.getByRole('button', { name }));
}
