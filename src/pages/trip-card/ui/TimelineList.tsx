import { ChevronDown, ChevronUp } from 'lucide-react-native';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { TimelinePart } from '@/entities/trip/lib/timeline';
import type {
  TimelineDay,
  TimelineText,
} from '@/entities/trip/lib/timelineText';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

import { TimelineEntry } from './TimelineEntry';

/** The card is one scroll view, which draws all that is in it. */
const MOST_ROWS_UNFOLDED = 30;

interface Choice {
  chosen: TimelinePart | null;
  onChoose(part: TimelinePart): void;
}

export function TimelineList({
  text: { days, zone },
  ...choice
}: Choice & { text: TimelineText }): ReactElement {
  const rowCount = days.reduce((count, day) => count + day.rowCount, 0);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" size="lead" bold>
          Timeline
        </Text>
        {zone && (
          <Text size="caption" tone="faint">
            {zone}
          </Text>
        )}
      </View>
      {days.map((day, index) => (
        <Day
          key={index}
          day={day}
          startsOpen={rowCount <= MOST_ROWS_UNFOLDED}
          {...choice}
        />
      ))}
    </View>
  );
}

function Day({
  day: { heading, rows },
  startsOpen,
  chosen,
  onChoose,
}: Choice & {
  day: TimelineDay;
  startsOpen: boolean;
}): ReactElement {
  const [isToggled, setToggled] = useState(false);
  const isOpen = !heading || startsOpen !== isToggled;
  const shown = useMemo(() => (isOpen ? rows() : []), [isOpen, rows]);
  const timeLength = Math.max(...shown.map(({ time }) => time.length));
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <View className="overflow-hidden rounded-card border border-line">
      {heading && (
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setToggled(!isToggled)}
          className="min-h-touch flex-row items-center gap-2 bg-panel px-4 py-2 active:opacity-60"
        >
          <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text bold>{heading.date}</Text>
            <Text size="label" tone="soft" className="shrink">
              {heading.totals}
            </Text>
          </View>
          <Chevron size={iconPx.small} color={colors['text-faint']} />
        </Pressable>
      )}
      {isOpen && (
        <View className="p-2">
          {shown.map((row, index) => (
            <TimelineEntry
              key={index}
              row={row}
              timeLength={timeLength}
              isChosen={row.part !== null && row.part === chosen}
              onChoose={onChoose}
            />
          ))}
        </View>
      )}
    </View>
  );
}
