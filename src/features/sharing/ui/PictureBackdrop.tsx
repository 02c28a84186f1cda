import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from '@/shared/ui/tokens';

import { GRID } from './pictureSize';

const VIEW_BOX = `0 0 ${GRID.width} ${GRID.height}`;
const BANKS_OF_MIST = [
  { cx: 40, cy: 70, rx: 220, ry: 130, opacity: 0.16 },
  { cx: 350, cy: 190, rx: 200, ry: 110, opacity: 0.12 },
  { cx: 90, cy: 290, rx: 190, ry: 70, opacity: 0.07 },
];
/** From the top down: how far, and how dark. White text keeps its contrast on a white photo. */
const SHADE_STOPS = {
  fog: [
    [0, 0],
    [0.45, 0.1],
    [1, 0.5],
  ],
  photo: [
    [0, 0.12],
    [0.42, 0.18],
    [0.64, 0.62],
    [1, 0.78],
  ],
};

/** Fog, or the shade over a photo. It fills the picture. */
export function PictureBackdrop({
  kind,
}: {
  kind: keyof typeof SHADE_STOPS;
}): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="mist">
          <Stop offset={0} stopColor={colors.page} stopOpacity={1} />
          <Stop offset={0.5} stopColor={colors.page} stopOpacity={0.45} />
          <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${kind}-shade`} x1={0} y1={0} x2={0} y2={1}>
          {SHADE_STOPS[kind].map(([offset, opacity]) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors.scrim}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      {kind === 'fog' &&
        BANKS_OF_MIST.map((bank) => (
          <Ellipse key={bank.cy} {...bank} fill="url(#mist)" />
        ))}
      <Rect {...GRID} fill={`url(#${kind}-shade)`} />
    </Svg>
  );
}
