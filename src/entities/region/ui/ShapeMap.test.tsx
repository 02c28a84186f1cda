import { callsTo, emit, isShown, wait } from '@tools/support/phoneMap';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ShapeMap } from './ShapeMap';

const BAVARIA = { west: 9, south: 47, east: 14, north: 50.5 };
const STREETS = { west: 11.57, south: 48.13, east: 11.58, north: 48.14 };
const SIZE = { nativeEvent: { layout: { width: 390, height: 412 } } };

const mapOf = (bounds) => (
  <ShapeMap
    label="Shapes"
    shape={{ type: 'FeatureCollection', features: [] }}
    inks={[]}
    bounds={bounds}
    coveredPx={{}}
  />
);

function show(bounds) {
  render(mapOf(bounds));
  fireEvent(screen.root, 'layout', SIZE);
}

test("the phone's camera goes to each new frame", async () => {
  show(BAVARIA);
  fireEvent(screen.getByTestId('map-frame'), 'layout', SIZE);
  await wait(0);
  await emit('onDidFinishLoadingStyle');
  const zoom = () => callsTo('setCamera').at(-1).zoomLevel;
  expect(zoom()).toBeCloseTo(5.5, 0);
  screen.rerender(mapOf(STREETS));
  expect(zoom()).toBeCloseTo(14, 0);
});

test('a frame that is wider than the map can show is sketched', () => {
  show({ west: -160, south: -35, east: 140, north: 62 });
  expect(isShown('map-frame')).toBe(false);
  expect(screen.getByRole('img', { name: 'Shapes' })).toBeOnTheScreen();
});
