import { CameraRig, VIEWPORT_INTERVAL_MS } from './cameraRig';

const layoutWith = (bottom) => ({
  sizePx: { width: 390, height: 844 },
  coveredPx: { top: 0, right: 0, bottom, left: 0 },
});
const poseAt = (lon, zoom = 9) => ({
  center: { lat: 0, lon },
  zoom,
  pitchDeg: 0,
});

function attachedRig() {
  const rig = new CameraRig({ center: { lat: 0, lon: 0 }, zoom: 12 });
  const move = jest.fn();
  rig.setLayout(layoutWith(0));
  rig.attach(move);
  return { rig, move };
}

beforeEach(() => jest.useFakeTimers());

test('has a viewport as soon as it has a size, from the latest target', () => {
  const rig = new CameraRig({ center: { lat: 0, lon: 0 } });
  rig.moveTo({ center: { lat: 0, lon: 30 } });
  expect(rig.viewport.getState()).toBeNull();
  rig.setLayout(layoutWith(0));
  expect(rig.viewport.getState().center.lon).toBeCloseTo(30);
});

test('fits again when a sheet grows, unless the user has moved', () => {
  const { rig, move } = attachedRig();
  rig.setLayout(layoutWith(300));
  expect(move.mock.lastCall[0].center.lat).toBeLessThan(0);
  move.mockClear();
  rig.reportMove(poseAt(5), true);
  rig.setLayout(layoutWith(100));
  expect(move).not.toHaveBeenCalled();
});

test("a move with no zoom keeps the user's, or the one being glided to", () => {
  const { rig, move } = attachedRig();
  const center = { lat: 1, lon: 1 };
  rig.reportMove(poseAt(5, 7), true);
  rig.moveTo({ center });
  expect(move.mock.lastCall[0].zoom).toBe(7);
  rig.moveTo({ center, zoom: 16 });
  rig.reportMove(poseAt(3, 9), false);
  rig.moveTo({ center });
  expect(move.mock.lastCall[0].zoom).toBe(16);
});

test('publishes at intervals while moving, exactly at rest, and never twice the same', () => {
  const { rig } = attachedRig();
  const lons = [];
  rig.viewport.subscribe(({ center }) => lons.push(center.lon));
  for (let lon = 1; lon <= 7; lon++) {
    rig.reportMove(poseAt(lon), true);
    jest.advanceTimersByTime(VIEWPORT_INTERVAL_MS / 3);
  }
  rig.reportRest(poseAt(8));
  rig.reportRest(poseAt(8));
  jest.runAllTimers();
  expect(lons).toEqual([3, 6, 8]);
});

test('reports each gesture once', () => {
  const { rig } = attachedRig();
  const onUserMove = jest.fn();
  rig.setOnUserMove(onUserMove);
  rig.reportMove(poseAt(1), true);
  rig.reportMove(poseAt(2), true);
  rig.reportRest(poseAt(2));
  rig.reportMove(poseAt(3), true);
  expect(onUserMove).toHaveBeenCalledTimes(2);
});
