import { createScriptedLocation } from './scriptedLocation';

test('each fix is delivered once, and only while updates are on', async () => {
  const source = createScriptedLocation(
    [1, 2, 3, 4, 5].map((ts) => ({
      ts,
      lat: ts,
      lon: 0,
      accuracyM: 5,
      speedMps: null,
    }))
  );
  const batches = [];
  source.listen(async (fixes) => void batches.push(fixes.map(({ ts }) => ts)));

  await source.playUntil(1);
  await source.start('trip');
  expect(source.mode).toBe('trip');
  await source.playUntil(3);
  await source.playUntil(3);
  await source.stop();
  await source.playUntil(4);

  expect(batches).toEqual([[2, 3]]);
  expect(source.mode).toBeNull();
  expect(await source.locate()).toEqual({ lat: 4, lon: 0 });
});
