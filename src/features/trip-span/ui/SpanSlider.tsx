import { memo, useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Span } from '@/entities/footprint/lib/span';
import type { TimelinePart } from '@/entities/trip/lib/timeline';
import { colors, floatingShadow, spacingPx } from '@/shared/ui/tokens';

import { dragHandle, nudgeHandle, type Handle } from '../lib/choice';
import type { Survey } from '../lib/survey';

/** Each handle lies just outside the span, so that neither hides it or the other. */
const HANDLE_PX = spacingPx[5];
const SETTLE_PX = 7;
const LEG_PX = spacingPx[3];
const STAND_PX = 3;
/** How many swipes of a screen reader cross the range, besides the halts at marks. */
const SPOKEN_STEPS = 20;
// Keeps the browser from scrolling or selecting text under the finger.
const HOLDS_TOUCH = { touchAction: 'none', userSelect: 'none' } as object;

/** The colours of the route's own start and end marks. */
export const HANDLES = [
  { handle: 'fromTs', label: 'Start', color: colors.good },
  { handle: 'toTs', label: 'End', color: colors['text-main'] },
] as const;

interface Props {
  survey: Survey;
  span: Span;
  timeText(handle: Handle): string;
  onChange(span: Span): void;
}

/** Two handles on a bar of time, which is thick where the user moved and thin where they stood. */
export function SpanSlider({
  survey,
  span,
  timeText,
  onChange,
}: Props): ReactElement {
  const { range, scale } = survey;
  const [widthPx, setWidthPx] = useState(0);
  const grip = useRef<{
    handle: Handle;
    offsetPx: number;
    startPx: number;
  } | null>(null);
  const barPx = Math.max(1, widthPx - 2 * HANDLE_PX);
  const rangeMs = Math.max(1, range.toTs - range.fromTs);
  const pxOf = (ts: number) => scale.shareOf(ts) * barPx;
  const [fromPx, toPx] = [pxOf(span.fromTs), pxOf(span.toTs)];

  function drag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    if (!grip.current) return;
    const { handle, offsetPx, startPx } = grip.current;
    // A touch that has not moved must not pull a nudged handle back to a mark.
    if (pageX === startPx) return;
    grip.current.startPx = NaN;
    const share = (pageX + offsetPx) / barPx;
    onChange(dragHandle(survey, span, handle, share, SETTLE_PX / barPx));
  }

  function take(event: GestureResponderEvent): boolean {
    const { locationX, pageX } = event.nativeEvent;
    const touchPx = locationX - HANDLE_PX;
    const handle = touchPx < (fromPx + toPx) / 2 ? 'fromTs' : 'toTs';
    const handlePx = pxOf(span[handle]);
    const isOnHandle =
      Math.abs(touchPx - handlePx) <= (spacingPx.touch + HANDLE_PX) / 2;
    grip.current = {
      handle,
      offsetPx: (isOnHandle ? handlePx : touchPx) - pageX,
      startPx: isOnHandle ? pageX : NaN,
    };
    drag(event);
    // Tells Android's scroll view to leave the touch alone.
    return true;
  }

  return (
    <View
      testID="span-slider"
      className="h-touch justify-center"
      style={HOLDS_TOUCH}
      onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={take}
      onResponderMove={drag}
    >
      <View
        pointerEvents="none"
        className="absolute inset-y-0"
        style={{ left: HANDLE_PX, width: barPx }}
      >
        <Bar survey={survey} widthPx={barPx} color={colors['line-firm']} />
        <View
          className="absolute inset-y-0 overflow-hidden"
          style={{ left: fromPx, width: toPx - fromPx }}
        >
          <View
            className="absolute inset-y-0"
            style={{ left: -fromPx, width: barPx }}
          >
            <Bar survey={survey} widthPx={barPx} color={colors.accent} />
          </View>
        </View>
      </View>
      {HANDLES.map(({ handle, label, color }) => (
        <View
          key={handle}
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round((100 * pxOf(span[handle])) / barPx)}
          aria-valuetext={timeText(handle)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const stepMs = Math.ceil(rangeMs / SPOKEN_STEPS);
            onChange(
              nudgeHandle(
                survey,
                span,
                handle,
                actionName === 'increment' ? stepMs : -stepMs
              )
            );
          }}
          pointerEvents="none"
          className="absolute items-center justify-center rounded-full"
          style={[
            floatingShadow,
            {
              left: handle === 'fromTs' ? fromPx : toPx + HANDLE_PX,
              width: HANDLE_PX,
              height: spacingPx[8],
              backgroundColor: color,
            },
          ]}
        >
          <View className="h-3 rounded-full border-l-2 border-page" />
        </View>
      ))}
    </View>
  );
}

const Bar = memo(function Bar({
  survey: { parts, scale },
  widthPx,
  color,
}: {
  survey: Survey;
  widthPx: number;
  color: string;
}): ReactElement {
  const middlePx = spacingPx.touch / 2;
  const lineOf = (kind: TimelinePart['kind'], capPx = 0) =>
    parts
      .filter((part) => part.kind === kind)
      .map(({ fromTs, toTs }) => {
        const fromPx = scale.shareOf(fromTs) * widthPx;
        const lengthPx = scale.shareOf(toTs) * widthPx - fromPx;
        const insetPx = Math.min(capPx, lengthPx / 2);
        return `M${fromPx + insetPx} ${middlePx}h${Math.max(lengthPx - 2 * insetPx, 0.1)}`;
      })
      .join('');
  return (
    <Svg width={widthPx} height={spacingPx.touch}>
      <Path d={`M0 ${middlePx}H${widthPx}`} stroke={colors['line-firm']} />
      <Path d={lineOf('stop')} stroke={color} strokeWidth={STAND_PX} />
      <Path
        d={lineOf('leg', LEG_PX / 2)}
        strokeLinecap="round"
        stroke={color}
        strokeWidth={LEG_PX}
      />
    </Svg>
  );
});
