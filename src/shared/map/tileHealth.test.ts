import {
  FIRST_RETRY_MS,
  LAST_RETRY_MS,
  probeTile,
  TILE_PATIENCE_MS,
  TileHealth,
} from './tileHealth';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a burst of failed tiles costs one probe, and retries slow down until tiles return', async () => {
  const probe = jest.fn(async () => 'offline');
  const health = new TileHealth(probe);
  health.watch();
  for (let tile = 0; tile < 12; tile++) health.reportTrouble();
  await wait(0);
  expect(health.status.getState()).toBe('offline');
  await wait(FIRST_RETRY_MS * (1 + 2 + 4));
  expect(probe).toHaveBeenCalledTimes(4);

  await wait(20 * LAST_RETRY_MS);
  probe.mockClear().mockResolvedValue('ready');
  await wait(LAST_RETRY_MS);
  expect(health.status.getState()).toBe('ready');
  await wait(20 * LAST_RETRY_MS);
  expect(probe).toHaveBeenCalledTimes(1);
});

test('probes only while watched', async () => {
  const probe = jest.fn(async () => 'ready');
  const health = new TileHealth(probe);
  const unwatch = health.watch();
  health.reportFailure();
  unwatch();
  await wait(LAST_RETRY_MS);
  expect(probe).not.toHaveBeenCalled();
  health.watch();
  await wait(0);
  expect(health.status.getState()).toBe('ready');
});

test.each([
  [200, 'ready'],
  [401, 'bad-token'],
  [403, 'bad-token'],
  [503, 'offline'],
])('a probe answered with %i means %s', async (status, meaning) => {
  jest.spyOn(global, 'fetch').mockResolvedValue(new Response('', { status }));
  expect(await probeTile('/tile')).toBe(meaning);
});

test('a probe that hangs means offline', async () => {
  jest
    .spyOn(global, 'fetch')
    .mockImplementation(
      (_, { signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', reject))
    );
  const status = probeTile('/tile');
  await wait(TILE_PATIENCE_MS);
  expect(await status).toBe('offline');
});
