import { AppState, Platform } from 'react-native';

import type { Fix } from '@/shared/location/locationSource';
import { isForeground } from '@/shared/react/whenVisible';

import { onceItWorks } from './onceItWorks';
import { location } from './platform';
import { openServices, type Services } from './services';

/** Fixes that came while the database would not open. */
const waitingFixes: Fix[] = [];

async function launch(): Promise<Services> {
  const services = await openServices();
  const { service } = services.recording;
  AppState.addEventListener('change', (state) => {
    // iOS passes through `inactive` on its way out, which is not coming forward.
    if (state !== 'inactive') void service.setForeground(isForeground());
  });
  // Android's quick settings can switch location off with no change of state.
  if (Platform.OS === 'android')
    AppState.addEventListener('focus', () => void service.syncDevice());
  void service.setForeground(isForeground());
  if (waitingFixes.length > 0) void service.receive(waitingFixes.splice(0));
  return services;
}

/** Opens once for the screens and the background task. */
export const getServices = onceItWorks(launch);

// At import, because the system may start the app for a batch alone, with nothing mounted.
location.listen((fixes) =>
  getServices().then(
    ({ recording }) => recording.service.receive(fixes),
    () => void waitingFixes.push(...fixes)
  )
);
