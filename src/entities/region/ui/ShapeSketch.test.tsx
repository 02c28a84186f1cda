import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ShapeSketch } from './ShapeSketch';

const SIZE_PX = { width: 320, height: 260 };

const landAt = (name, lon, lat) => ({
  type: 'Feature',
  properties: { kind: 'land', name },
  geometry: {
    type: 'MultiPolygon',
    coordinates: [
      [
        [
          [lon, lat],
          [lon + 4, lat],
          [lon, lat + 4],
          [lon, lat],
        ],
      ],
    ],
  },
});

test.each([
  ['America', -280, 80],
  ['the Pacific', 100, 300],
  ['nowhere', -168, 180],
])(
  'a world framed on %s shows every land, and each takes a tap',
  (_, west, east) => {
    const onPressFeature = jest.fn();
    render(
      <ShapeSketch
        label="World"
        shape={{
          type: 'FeatureCollection',
          features: [
            landAt('Alaska', -160, 62),
            landAt('New Zealand', 170, -44),
          ],
        }}
        inks={[{ kind: 'land', color: 'black' }]}
        bounds={{ west, south: -55, east, north: 75 }}
        coveredPx={{}}
        onPressFeature={onPressFeature}
      />
    );
    fireEvent(screen.getByLabelText('World'), 'layout', {
      nativeEvent: { layout: SIZE_PX },
    });
    const paths = screen.UNSAFE_getAllByType(Path);
    for (const path of paths) {
      const [x, y] = path.props.d.match(/-?[\d.]+/g).map(Number);
      expect(
        Math.min(x, y, SIZE_PX.width - x, SIZE_PX.height - y)
      ).toBeGreaterThan(0);
    }
    fireEvent.press(paths[1]);
    expect(onPressFeature).toHaveBeenCalledWith({
      kind: 'land',
      name: 'New Zealand',
    });
  }
);
