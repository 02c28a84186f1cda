import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Bounds } from '@/shared/geo/sphere';

export type TabRoutes = {
  /** With bounds, it shows them in place of the user's position. */
  Map: { bounds: Bounds } | undefined;
  Trips: undefined;
  Footprints: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Region: { regionId: string };
  Island: { regionId: string };
  Import: undefined;
  EditFootprints: { dayTs: number } | undefined;
  AdjustTrip: { tripId: number };
  MakeTrip: undefined;
  MediaPicker: { tripId: number };
  MediaViewer: { tripId: number; itemId: number };
  Backup: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ActiveTrip: undefined;
  TripCard: { tripId: number };
  ShareTrip: { tripId: number };
  ExportAll: undefined;
};

export type PageProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
