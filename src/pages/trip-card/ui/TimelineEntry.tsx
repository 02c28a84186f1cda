import { Pause, Scan } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { TimelinePart } from '@/entities/trip/lib/timeline';
import type { TimelineRow } from '@/entities/trip/lib/timelineText';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';
import { useIsCramped } from '@/shared/ui/useIsCramped';

import { MarkKey } from './MarkKey';

/** Of a time's digits and letters at the label size, with a little to spare. */
const CHARACTER_PX = 8;
const FRAME = 'min-h-touch flex-row items-center gap-3 rounded-card px-2';

interface Props {
  row: TimelineRow;
  /** In characters, of the day's longest time, so that the rail runs straight. */
  timeLength: number;
  isChosen: boolean;
  onChoose(part: TimelinePart): void;
}

export function TimelineEntry({
  row: { part, time, title, detail },
  timeLength,
  isChosen,
  onChoose,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const stacked = useIsCramped();
  const isLeg = part?.kind === 'leg';
  const timeText = (
    <Text
      size="label"
      tone={isChosen ? 'soft' : 'faint'}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {time}
    </Text>
  );
  const content = (
    <>
      {!stacked && (
        <View style={{ minWidth: timeLength * CHARACTER_PX * fontScale }}>
          {timeText}
        </View>
      )}
      <Rail kind={part?.kind ?? 'end'} />
      <View className="flex-1 py-2">
        {stacked && timeText}
        <View className="flex-row items-center gap-2">
          <Text
            size={isLeg ? 'lead' : 'body'}
            tone={isLeg ? 'main' : 'soft'}
            figure={isLeg}
            className="flex-1"
          >
            {title}
          </Text>
          {isLeg && (
            <Scan
              size={iconPx.small}
              color={colors[isChosen ? 'accent-deep' : 'text-faint']}
            />
          )}
        </View>
        {detail && (
          <Text size="label" tone={isChosen ? 'soft' : 'faint'}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!part || part.kind === 'pause')
    return (
      <View accessible className={FRAME}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows it on the map"
      onPress={() => onChoose(part)}
      className={`${FRAME} active:opacity-60 ${isChosen ? 'bg-accent-wash' : 'bg-page'}`}
    >
      {content}
    </Pressable>
  );
}

/** A leg is a length of the route's coral, and the rest are the map's marks on a thin thread. */
function Rail({ kind }: { kind: TimelinePart['kind'] | 'end' }): ReactElement {
  return (
    <View className="w-4 items-center gap-1 self-stretch">
      {kind === 'leg' ? (
        <View className="w-1 flex-1 rounded-full bg-accent" />
      ) : (
        <>
          <View className="w-px flex-1 bg-line-firm" />
          {kind === 'pause' ? (
            <Pause size={iconPx.small} color={colors['text-faint']} />
          ) : (
            <MarkKey kind={kind} large />
          )}
          <View
            className={`w-px flex-1 ${kind === 'end' ? '' : 'bg-line-firm'}`}
          />
        </>
      )}
    </View>
  );
}
