import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSuspenseQuery } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { useSettings } from '@/entities/settings/model/useSettings';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import { ActiveTripPage } from '@/pages/active-trip/ui/ActiveTripPage';
import { BackupPage } from '@/pages/backup/ui/BackupPage';
import { EditFootprintsPage } from '@/pages/edit-footprints/ui/EditFootprintsPage';
import { ExportAllPage } from '@/pages/export-all/ui/ExportAllPage';
import { FogMapPage } from '@/pages/fog-map/ui/FogMapPage';
import { FootprintMapPage } from '@/pages/footprint-map/ui/FootprintMapPage';
import { RegionPage } from '@/pages/footprint-map/ui/RegionPage';
import { ImportPage } from '@/pages/import/ui/ImportPage';
import { IslandPage } from '@/pages/island/ui/IslandPage';
import { MediaPickerPage } from '@/pages/media-picker/ui/MediaPickerPage';
import { MediaViewerPage } from '@/pages/media-viewer/ui/MediaViewerPage';
import { OnboardingPage } from '@/pages/onboarding/ui/OnboardingPage';
import { SettingsPage } from '@/pages/settings/ui/SettingsPage';
import { ShareTripPage } from '@/pages/share-trip/ui/ShareTripPage';
import { TripCardPage } from '@/pages/trip-card/ui/TripCardPage';
import { TripListPage } from '@/pages/trip-list/ui/TripListPage';
import { AdjustTripPage } from '@/pages/trip-span/ui/AdjustTripPage';
import { MakeTripPage } from '@/pages/trip-span/ui/MakeTripPage';
import { useDatabase } from '@/shared/db/DatabaseContext';
import type { StackRoutes, TabRoutes } from '@/shared/navigation/routes';
import { colors } from '@/shared/ui/tokens';

import { eraseApp } from '../eraseApp';
import { Demo } from '../platform';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};
const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a drag to the right anywhere goes back, which would cut a lasso short.
  fullScreenGestureEnabled: false,
};
const BACK_IN_TRIP = { routes: [{ name: 'Tabs' }, { name: 'ActiveTrip' }] };

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Map">
        {() => <FogMapPage demo={Demo && <Demo />} />}
      </Tab.Screen>
      <Tab.Screen name="Trips" component={TripListPage} />
      <Tab.Screen name="Footprints" component={FootprintMapPage} />
      <Tab.Screen name="Settings">
        {() => <SettingsPage onErase={eraseApp} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const db = useDatabase();
  const { onboarding } = useSettings();
  const { data: tripAtLaunch } = useSuspenseQuery({
    queryKey: ['trip-at-launch'],
    queryFn: () => db.read(readOpenTrip),
  });
  return (
    <NavigationContainer
      theme={THEME}
      initialState={tripAtLaunch ? BACK_IN_TRIP : undefined}
      documentTitle={{ formatter: () => 'Fog Map' }}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {onboarding ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ActiveTrip" component={ActiveTripPage} />
            <Stack.Screen name="TripCard" component={TripCardPage} />
            <Stack.Screen name="ShareTrip" component={ShareTripPage} />
            <Stack.Screen name="MediaPicker" component={MediaPickerPage} />
            <Stack.Screen name="MediaViewer" component={MediaViewerPage} />
            <Stack.Screen name="Region" component={RegionPage} />
            <Stack.Screen name="Island" component={IslandPage} />
            <Stack.Screen name="Import" component={ImportPage} />
            <Stack.Screen name="ExportAll" component={ExportAllPage} />
            <Stack.Screen name="Backup" component={BackupPage} />
            {/* The swipe back would take strokes of the lasso, and drags of the start handle. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen
                name="EditFootprints"
                component={EditFootprintsPage}
              />
              <Stack.Screen name="AdjustTrip" component={AdjustTripPage} />
              <Stack.Screen name="MakeTrip" component={MakeTripPage} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
