import { EventEmitter } from 'node:events';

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
    lastKnown: null,
    launch(state) {
      jest.resetModules();
      onTaskEvent = null;
      installNativeModules();
      installReactNative();
      phone.moveTo(state);
    },
    moveTo(state) {
      if (os === 'ios' && phone.isInForeground) changeAppState('inactive');
      phone.isInForeground = state === 'active';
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
