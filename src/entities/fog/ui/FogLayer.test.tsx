import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { openStorage } from '@/app/storage/openStorage';
import { DatabaseContext } from '@/shared/db/DatabaseContext';
import { viewportOf } from '@/shared/map/projection';
import { ViewportContext } from '@/shared/map/viewport';
import { nativeCalls } from '@tools/support/fakeMapbox';
import { openNodeConnection } from '@tools/support/nodeConnection';

import { FULL_FOG } from '../lib/drawing/fogShape';
import { extendFog } from '../lib/storing/fogWriter';
import { FogLayer } from './FogLayer';

jest.mock('@rnmapbox/maps', () =>
  jest.requireActual('@tools/support/fakeMapbox')
);

const LIMA = { lat: -12.05, lon: -77.04 };

test('starts fully fogged, follows the database, and rests in the background', async () => {
  let tellAppState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    tellAppState = listener;
    return { remove() {} };
  });
  const db = await openStorage(openNodeConnection());
  const settle = (job) =>
    act(async () => {
      await job();
      await db.read(async () => {});
    });
  const setAppState = async (state) => {
    await settle(() => tellAppState((AppState.currentState = state)));
    await settle(() => {});
  };
  const visit = (id) =>
    settle(() =>
      db.write((tx) =>
        extendFog(tx, [
          {
            segmentId: id,
            tripId: null,
            points: [{ ...LIMA, lat: LIMA.lat + id / 1000, id, ts: id }],
          },
        ])
      )
    );
  await visit(0);

  const viewport = viewportOf(
    { center: LIMA, zoom: 15, pitchDeg: 0 },
    { width: 390, height: 844 }
  );
  const shares = [];
  render(
    <DatabaseContext value={db}>
      <ViewportContext value={createStore(() => viewport)}>
        <FogLayer
          onExplored={({ exploredShare }) => shares.push(exploredShare)}
        />
      </ViewportContext>
    </DatabaseContext>
  );
  expect(nativeCalls[0]).toEqual(['sendShape', JSON.stringify(FULL_FOG)]);
  expect(shares).toEqual([]);
  await settle(() => {});
  await visit(1);
  expect(shares).toHaveLength(2);
  expect(shares[1]).toBeGreaterThan(shares[0]);

  await setAppState('background');
  const reads = jest.spyOn(db, 'read');
  const sentCount = nativeCalls.length;
  await visit(2);
  expect(reads).toHaveBeenCalledTimes(1); // The test's own.
  expect(nativeCalls).toHaveLength(sentCount);

  await setAppState('active');
  expect(shares[2]).toBeGreaterThan(shares[1]);
});
