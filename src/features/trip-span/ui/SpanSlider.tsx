import { memo, useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { Span } from '@/entities/footprint/lib/span';
import { colors, floatingShadow, spacingPx } from '@/shared/ui/tokens';

import { dragHandle, nudgeHandle, type Handle } from '../lib/choice';
import type { Survey } from '../lib/survey';

const HANDLE_PX = spacingPx[7];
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
  const { range } = survey;
  const [widthPx, setWidthPx] = useState(0);
  const grip = useRef<{
    handle: Handle;
    offsetPx: number;
    startPx: number;
  } | null>(null);
  const barPx = Math.max(1, widthPx - HANDLE_PX);
  const rangeMs = Math.max(1, range.toTs - range.fromTs);
  const msPerPx = rangeMs / barPx;
  const pxOf = (ts: number) => (ts - range.fromTs) / msPerPx;
  const [fromPx, toPx] = [pxOf(span.fromTs), pxOf(span.toTs)];

  function drag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    if (!grip.current) return;
    const { handle, offsetPx, startPx } = grip.current;
    // A touch that has not moved must not pull a nudged handle back to a mark.
    if (pageX === startPx) return;
    grip.current.startPx = NaN;
    const ts = range.fromTs + (pageX + offsetPx) * msPerPx;
    onChange(dragHandle(survey, span, handle, ts, SETTLE_PX * msPerPx));
  }

  function take(event: GestureResponderEvent): boolean {
    const { locationX, pageX } = event.nativeEvent;
    const touchPx = locationX - HANDLE_PX / 2;
    const handle = touchPx < (fromPx + toPx) / 2 ? 'fromTs' : 'toTs';
    const handlePx = pxOf(span[handle]);
    const isOnHandle = Math.abs(touchPx - handlePx) <= spacingPx.touch / 2;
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
        style={{ left: HANDLE_PX / 2, width: barPx }}
      >
        <Bar survey={survey} msPerPx={msPerPx} color={colors['line-firm']} />
        <View
          className="absolute inset-y-0 overflow-hidden"
          style={{ left: fromPx, width: toPx - fromPx }}
        >
          <View
            className="absolute inset-y-0"
            style={{ left: -fromPx, width: barPx }}
          >
            <Bar survey={survey} msPerPx={msPerPx} color={colors.accent} />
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
          className="absolute rounded-full border-2 border-page"
          style={[
            floatingShadow,
            {
              left: pxOf(span[handle]),
              width: HANDLE_PX,
              height: HANDLE_PX,
              backgroundColor: color,
            },
          ]}
        />
      ))}
    </View>
  );
}

const Bar = memo(function Bar({
  survey: { range, parts },
  msPerPx,
  color,
}: {
  survey: Survey;
  msPerPx: number;
  color: string;
}): ReactElement {
  const drawn = parts.filter(({ kind }) => kind !== 'pause');
  return (
    <View className="absolute inset-0 justify-center">
      <View className="h-px bg-line-firm" />
      {drawn.map(({ kind, fromTs, toTs }, at) => (
        <View
          key={at}
          className="absolute rounded-full"
          style={{
            left: (fromTs - range.fromTs) / msPerPx,
            width: Math.max(1, (toTs - fromTs) / msPerPx),
            height: kind === 'leg' ? LEG_PX : STAND_PX,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
});
