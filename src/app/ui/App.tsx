import '../../../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { excludeFromSystemBackup } from '@modules/backup-exclusion';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Suspense, use, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecordingContext } from '@/features/recording/model/RecordingContext';
import { DatabaseContext } from '@/shared/db/DatabaseContext';
import { ClockContext } from '@/shared/time/useClock';
import { tell } from '@/shared/ui/dialog';
import { DialogHost } from '@/shared/ui/DialogHost';
import { KeyboardRoom } from '@/shared/ui/KeyboardRoom';
import { explainError } from '@/shared/ui/useAction';

import { clock } from '../platform';
import { createQueryClient } from '../queryClient';
import { getServices } from '../runtime';
import type { Services } from '../services';
import { WIRINGS } from '../wiring';
import { Failure } from './Failure';
import { Navigation } from './Navigation';

type Launched = Services & { queryClient: QueryClient };

let launched: Launched | undefined;

/** Android can mount the app again in a process that lives on, and launch work must not run twice. */
async function launch(): Promise<Launched> {
  launched ??= await launchOnce();
  launched.queryClient.clear();
  return launched;
}

async function launchOnce(): Promise<Launched> {
  const fonts = loadFonts({ Inter_400Regular, Inter_700Bold });
  const [services] = await Promise.all([
    getServices().finally(() => fonts),
    excludeFromSystemBackup(),
  ]);
  for (const { onLaunch } of WIRINGS)
    onLaunch?.(services).catch((error) =>
      tell('Could not finish earlier work', explainError(error))
    );
  return { ...services, queryClient: createQueryClient(services.db) };
}

function Screens({
  launching,
}: {
  launching: Promise<Launched>;
}): ReactElement {
  const { db, recording, queryClient } = use(launching);
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseContext value={db}>
        <ClockContext value={clock}>
          <RecordingContext value={recording}>
            {WIRINGS.reduce(
              (inner, { Provider }) =>
                Provider ? <Provider>{inner}</Provider> : inner,
              <Navigation />
            )}
          </RecordingContext>
        </ClockContext>
      </DatabaseContext>
    </QueryClientProvider>
  );
}

export function App(): ReactElement {
  const [launching, setLaunching] = useState(launch);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <View className="flex-1 bg-panel">
          <View className="w-full max-w-column flex-1 self-center bg-page">
            <ErrorBoundary
              FallbackComponent={Failure}
              onReset={() => setLaunching(launch())}
            >
              <Suspense>
                <KeyboardRoom>
                  <Screens launching={launching} />
                </KeyboardRoom>
              </Suspense>
            </ErrorBoundary>
          </View>
        </View>
        <DialogHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
