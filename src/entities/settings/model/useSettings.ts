import { useSuspenseQuery } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';

import { useDatabase } from '@/shared/db/DatabaseContext';
import type { Formats, Units } from '@/shared/format/measures';
import { useAction } from '@/shared/ui/useAction';

import {
  changeSettings,
  readSettings,
  SETTINGS_TOPIC,
  type Settings,
} from '../lib/settings';

const REGIONS_IN_MILES = ['US', 'GB', 'LR', 'MM'];

/** The app waits for the first read, so that no screen shows the wrong units. */
export function useSettings(): Settings {
  const db = useDatabase();
  return useSuspenseQuery({
    queryKey: [SETTINGS_TOPIC],
    queryFn: () => db.read(readSettings),
  }).data;
}

export function useChangeSettings(): (change: Partial<Settings>) => void {
  const db = useDatabase();
  return useAction('Could not save the setting', (change: Partial<Settings>) =>
    db.write((tx) => changeSettings(tx, change))
  ).run;
}

function localUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  const inMiles = measurementSystem
    ? measurementSystem !== 'metric'
    : REGIONS_IN_MILES.includes(regionCode ?? '');
  return inMiles ? 'imperial' : 'metric';
}

export function useFormats(): Formats {
  const { units } = useSettings();
  return useMemo(() => {
    const [{ uses24hourClock }] = getCalendars();
    return {
      units: units ?? localUnits(),
      locale: new Intl.DateTimeFormat().resolvedOptions().locale,
      hour12:
        typeof uses24hourClock === 'boolean' ? !uses24hourClock : undefined,
    };
  }, [units]);
}
