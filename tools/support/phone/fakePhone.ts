import type { Fix } from '@/shared/location/locationSource';

import {
  createFakeLocationService,
  type SystemState,
  toNativeLocation,
} from './fakeLocationService';

export interface FakePhone extends SystemState {
  /** Starts a new process, with nothing loaded yet: `require` the code under test next. */
  launch(state: 'active' | 'background'): void;
  moveTo(state: 'active' | 'background'): void;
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
  let onAppStateChange: (state: string) => void = () => {};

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
    const listeners = new Set<(state: string) => void>();
    Platform.OS = os;
    AppState.addEventListener = (type: string, listener: () => void) => {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
    onAppStateChange = (state) => {
      AppState.currentState = state;
      listeners.forEach((listener) => listener(state));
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
    lastKnown: null,
    launch(state) {
      jest.resetModules();
      onTaskEvent = null;
      installNativeModules();
      installReactNative();
      phone.moveTo(state);
    },
    moveTo(state) {
      phone.isInForeground = state === 'active';
      onAppStateChange(state);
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
