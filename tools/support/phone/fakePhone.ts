import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';

import type { Fix } from '@/shared/location/locationSource';
import { MINUTE_MS } from '@/shared/time/clock';

import {
  createFakeLocationService,
  type SystemState,
  toNativeLocation,
} from './fakeLocationService';
import { createFakeReceiver } from './fakeReceiver';

const BALANCED_ACCURACY = 3;
/** Android 16 grants up to half an hour of jobs a day. Here each takes a second. */
const JOBS_A_DAY = 1800;
const CONSUMER_SOURCE = readFileSync(
  'node_modules/expo-location/android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt',
  'utf8'
);

export interface FakePhone extends SystemState {
  /** How expo-location behaves on Android: at first, as its installed source says. */
  library: { deliversByJob: boolean; defersInSystemProcess: boolean };
  jobsLeft: number;
  /** How many times the task has run. */
  batchCount: number;
  isGpsOn(): boolean;
  /** A moment at which the GPS would give this fix. The phone passes on what its options ask for. */
  sense(truth: Fix): Promise<void>;
  /** Starts a new process, with nothing loaded yet: `require` the code under test next. */
  launch(state: 'active' | 'background'): void;
  moveTo(state: 'active' | 'background'): void;
  /** By the quick settings, pulled down over the open app. */
  switchLocation(on: boolean): void;
  /** Resolves when the task reports that it has finished. */
  deliver(fixes: Fix[]): Promise<void>;
  deliverError(message: string): Promise<void>;
}

/**
 * Replaces only the native halves of expo-location and expo-task-manager, so
 * that their own JavaScript runs. For `*.phone.test.ts`.
 */
export function createFakePhone(os: SystemState['os']): FakePhone {
  let onTaskEvent: ((event: object) => Promise<void>) | null = null;
  let appState = { currentState: 'unknown' };
  const appEvents = new EventEmitter();
  const receiver = createFakeReceiver(1);
  let hasBeenOpened = false;

  function changeAppState(state: string): void {
    appState.currentState = state;
    appEvents.emit('change', state);
  }

  async function runTask(data: unknown, error: unknown): Promise<void> {
    if (!phone.task || !phone.isDelivering || !phone.access.servicesOn) return;
    if (!onTaskEvent) throw new Error('The app did not load its task manager.');
    const executionInfo = { eventId: 'event', taskName: phone.task.name };
    await onTaskEvent({ data, error, executionInfo });
  }

  function installNativeModules(): void {
    jest.doMock('expo/src/environment/ExpoGo', () => ({
      isRunningInExpoGo: () => false,
    }));
    jest.doMock('expo-location/build/ExpoLocation', () =>
      createFakeLocationService(phone)
    );
    jest.doMock('expo-task-manager/build/ExpoTaskManager', () => ({
      __expo_module_name__: 'ExpoTaskManager',
      addListener(_name: string, listener: typeof onTaskEvent) {
        onTaskEvent = listener;
      },
      notifyTaskFinishedAsync: async () => {},
      async unregisterTaskAsync() {
        phone.task = null;
      },
    }));
  }

  function installReactNative(): void {
    const { AppState, Platform } = jest.requireActual('react-native');
    Platform.OS = os;
    appState = AppState;
    appEvents.removeAllListeners();
    AppState.addEventListener = (type: string, listener: () => void) => {
      appEvents.on(type, listener);
      return { remove: () => appEvents.off(type, listener) };
    };
  }

  const phone: FakePhone = {
    os,
    access: { grant: 'precise', always: true, servicesOn: true },
    answers: { grant: 'precise', always: true },
    promptCount: 0,
    isInForeground: false,
    task: null,
    isDelivering: false,
    isServiceRunning: false,
    lastKnown: null,
    library: {
      deliversByJob: CONSUMER_SOURCE.includes('.scheduleJob('),
      defersInSystemProcess: /mIsHostPaused = !AppForegrounded/.test(
        CONSUMER_SOURCE
      ),
    },
    jobsLeft: JOBS_A_DAY,
    batchCount: 0,
    isGpsOn: () => (phone.task?.options.accuracy ?? 0) > BALANCED_ACCURACY,
    async sense(truth) {
      if (!phone.task) return;
      const { timeInterval, deferredUpdatesInterval } = phone.task.options;
      const isAndroid = os === 'android';
      const defers =
        !phone.isInForeground &&
        (!isAndroid || hasBeenOpened || phone.library.defersInSystemProcess);
      const isThrottled =
        isAndroid && !phone.isInForeground && !phone.isServiceRunning;
      const batch = receiver.sense(truth, {
        isGpsOn: phone.isGpsOn(),
        everyMs: isThrottled
          ? 20 * MINUTE_MS
          : (isAndroid && timeInterval) || 0,
        batchMs: (defers && deferredUpdatesInterval) || 0,
      });
      if (batch.length === 0) return;
      // A refused job takes its fixes with it.
      if (isAndroid && phone.library.deliversByJob && phone.jobsLeft-- <= 0)
        return;
      phone.batchCount += 1;
      await phone.deliver(batch);
    },
    launch(state) {
      jest.resetModules();
      onTaskEvent = null;
      hasBeenOpened = false;
      receiver.forgetDeferred();
      installNativeModules();
      installReactNative();
      phone.moveTo(state);
    },
    moveTo(state) {
      if (os === 'ios' && phone.isInForeground) changeAppState('inactive');
      phone.isInForeground = state === 'active';
      hasBeenOpened ||= phone.isInForeground;
      changeAppState(state);
    },
    switchLocation(on) {
      // Android's activity stays resumed under the shade, and only loses focus.
      if (os === 'ios') changeAppState('inactive');
      else appEvents.emit('blur');
      phone.access.servicesOn = on;
      if (os === 'ios') changeAppState('active');
      else appEvents.emit('focus');
    },
    deliver: (fixes) =>
      runTask(
        { locations: fixes.map((fix) => toNativeLocation(fix, os)) },
        null
      ),
    deliverError: (message) => runTask(null, { code: 0, message }),
  };
  return phone;
}
