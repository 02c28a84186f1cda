import { createAppOnPhone, settle } from '@tools/support/phone/appOnPhone';

const mockFinishEarlierWork = jest.fn();
jest.mock('./earlierWork', () => ({
  finishEarlierWork: mockFinishEarlierWork,
}));
jest.mock('./backups', () => ({
  createBackups: () => ({ service: { stop: async () => {} } }),
}));
jest.mock('@/entities/region/model/boundaryFiles');
jest.mock('@modules/backup-exclusion', () => ({
  excludeFromSystemBackup: async () => {},
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));

let app;

beforeEach(() => {
  mockFinishEarlierWork.mockClear();
  app = createAppOnPhone('android');
  app.launch('active');
});
afterEach(() => app.dispose());

test('launch work runs once, though the app mounts again during the launch and after it', async () => {
  const { launchApp } = jest.requireActual('./launchApp');
  const [first, during] = await Promise.all([launchApp(), launchApp()]);
  await settle();

  expect(during).toBe(first);
  expect(await launchApp()).toBe(first);
  expect(mockFinishEarlierWork).toHaveBeenCalledTimes(1);
});

test('a launch that failed is tried again', async () => {
  const { launchApp } = jest.requireActual('./launchApp');
  app.isStorageLocked = true;
  await expect(launchApp()).rejects.toThrow('Unable to open');
  expect(mockFinishEarlierWork).not.toHaveBeenCalled();

  app.isStorageLocked = false;
  await launchApp();
  expect(mockFinishEarlierWork).toHaveBeenCalledTimes(1);
});
