import '../../../global.css';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Suspense, use, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OriginalsContext } from '@/entities/media/model/OriginalsContext';
import { AtlasContext } from '@/entities/region/model/useRegions';
import { BackupContext } from '@/features/backup/model/BackupContext';
import { useAwakeForBackups } from '@/features/backup/model/useAwakeForBackups';
import { useStorageSaver } from '@/features/backup/model/useStorageSaver';
import { RecordingContext } from '@/features/recording/model/RecordingContext';
import { DatabaseContext } from '@/shared/db/DatabaseContext';
import { ClockContext } from '@/shared/time/useClock';
import { DialogHost } from '@/shared/ui/DialogHost';
import { KeyboardRoom } from '@/shared/ui/KeyboardRoom';

import { launchApp, type LaunchedApp } from '../launchApp';
import { clock } from '../platform';
import { Failure } from './Failure';
import { Navigation } from './Navigation';

/** Each mount reads afresh, so that it opens on the trip that is running now. */
async function launch(): Promise<LaunchedApp> {
  const app = await launchApp();
  app.queryClient.clear();
  return app;
}

function Screens({
  launching,
}: {
  launching: Promise<LaunchedApp>;
}): ReactElement {
  const { db, atlas, recording, backups, queryClient } = use(launching);
  useStorageSaver(db, backups.service);
  useAwakeForBackups(backups);
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseContext value={db}>
        <ClockContext value={clock}>
          <RecordingContext value={recording}>
            <BackupContext value={backups}>
              <OriginalsContext value={backups.service.fetchOriginal}>
                <AtlasContext value={atlas}>
                  <BottomSheetModalProvider>
                    <Navigation />
                  </BottomSheetModalProvider>
                </AtlasContext>
              </OriginalsContext>
            </BackupContext>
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
