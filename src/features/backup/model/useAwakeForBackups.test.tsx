import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { useAwakeForBackups } from './useAwakeForBackups';

const mockHolds = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockHolds.add(tag),
  deactivateKeepAwake: async (tag) => void mockHolds.delete(tag),
}));

test('the screen stays awake through a backup or a restore, and no longer', async () => {
  const status = createStore(() => ({ job: null }));
  const { unmount } = renderHook(() => useAwakeForBackups({ status }));
  const holdsDuring = async (kind) => {
    await act(async () => status.setState({ job: kind && { kind, share: 0 } }));
    return mockHolds.size;
  };

  expect(await holdsDuring('backup')).toBe(1);
  expect(await holdsDuring(null)).toBe(0);
  expect(await holdsDuring('offload')).toBe(0);
  expect(await holdsDuring('restore')).toBe(1);
  await act(async () => unmount());
  expect(mockHolds.size).toBe(0);
});
