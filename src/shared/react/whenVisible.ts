import { AppState } from 'react-native';

export const isForeground = (): boolean =>
  AppState.currentState !== 'background';

/** Holds the latest value back while the app is in the background, where drawing only costs battery. */
export function whenVisible<T>(show: (value: T) => void): (value: T) => void {
  let waiting: { remove(): void } | undefined;
  return function offer(value) {
    waiting?.remove();
    waiting = isForeground()
      ? undefined
      : AppState.addEventListener('change', () => offer(value));
    if (!waiting) show(value);
  };
}
