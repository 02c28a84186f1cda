import Slider from '@react-native-community/slider';
import { Pause, Play } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { durationMs } from '@/entities/trip/lib/trip';
import {
  formatDistance,
  formatExactDuration,
  formatTimer,
  type Formats,
} from '@/shared/format/measures';
import { IconButton } from '@/shared/ui/IconButton';
import { Segmented } from '@/shared/ui/Segmented';
import { Text } from '@/shared/ui/Text';
import { colors, spacingPx } from '@/shared/ui/tokens';

import { REPLAY_SPEEDS } from '../model/replayStore';
import { useReplayFrame, type Replay } from '../model/useReplay';

const SPEED_OPTIONS = REPLAY_SPEEDS.map((value) => ({
  value,
  label: `${value}×`,
}));

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };
/** A thumb seldom lands on the very start. */
const START_PERCENT = 0.5;

interface Props {
  replay: Replay;
  formats: Formats;
}

export function ReplayControls({ replay, formats }: Props): ReactElement {
  const playing = useStore(replay.store, (state) => state.playing);
  const speed = useStore(replay.store, (state) => state.speed);
  const { play, pause, setSpeed } = replay.store.getState();
  const tripMs = durationMs(replay.trip);
  return (
    <View>
      <View className="flex-row items-center gap-3">
        <IconButton
          kind="filled"
          icon={playing ? Pause : Play}
          label={playing ? 'Pause replay' : 'Play replay'}
          onPress={playing ? pause : play}
        />
        <View className="flex-1">
          <Text size="lead" bold>
            Replay
          </Text>
          <Text
            size="label"
            tone="faint"
          >{`Takes ${formatExactDuration(tripMs / speed)}`}</Text>
        </View>
        <Segmented
          label="Replay speed"
          options={SPEED_OPTIONS}
          value={speed}
          onChange={setSpeed}
        />
      </View>
      <Scrubber replay={replay} />
      <View
        pointerEvents="none"
        className="-mt-2 flex-row flex-wrap justify-between gap-x-3"
      >
        <Progress replay={replay} formats={formats} />
        <Text testID="replay-total" size="caption" tone="faint" style={TABULAR}>
          {formatTimer(tripMs)}
        </Text>
      </View>
    </View>
  );
}

function Progress({ replay, formats }: Props): ReactElement {
  const elapsedMs = useStore(replay.store, (state) => state.elapsedMs);
  const frame = useReplayFrame(replay);
  const loading = elapsedMs !== null && !replay.wholePath;
  return (
    <Text testID="replay-progress" size="caption" tone="faint" style={TABULAR}>
      {loading
        ? 'Loading the route…'
        : `${formatTimer(elapsedMs ?? 0)} · ${formatDistance(frame?.tip.distanceM ?? 0, formats)}`}
    </Text>
  );
}

function Scrubber({
  replay: { store, trip },
}: {
  replay: Replay;
}): ReactElement {
  const tripMs = durationMs(trip);
  const percent = useStore(
    store,
    ({ elapsedMs }) => Math.round(((elapsedMs ?? 0) / tripMs) * 1000) / 10
  );
  const { pause, seek } = store.getState();
  return (
    <Slider
      accessibilityLabel="Replay position"
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      tapToSeek
      maximumValue={100}
      value={percent}
      onSlidingStart={pause}
      onValueChange={(to) => seek((to / 100) * tripMs)}
      onSlidingComplete={(to) => to < START_PERCENT && seek(0)}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors['line-firm']}
      thumbTintColor={colors['text-main']}
      style={{ height: spacingPx.touch }}
    />
  );
}
