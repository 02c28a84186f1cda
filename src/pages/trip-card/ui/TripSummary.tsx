import { Info } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FigureText } from '@/entities/trip/lib/figureText';
import type { TripText } from '@/entities/trip/lib/tripText';
import { MARK_COLORS } from '@/entities/trip/ui/routeStyle';
import { NO_FIGURE } from '@/shared/format/measures';
import { FigureStrip } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

export function TripSummary({
  places,
  text,
  figures,
}: {
  places?: string | null;
  text: TripText;
  figures: FigureText | null;
}): ReactElement {
  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text tone="soft">{text.dates}</Text>
        {places ? <Text tone="faint">{places}</Text> : null}
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Moment
            label="Start"
            time={text.startTime}
            color={MARK_COLORS.start}
          />
          <Moment label="End" time={text.endTime} color={MARK_COLORS.end} />
        </View>
      </View>
      <FigureStrip
        figures={[
          { label: 'Distance', value: text.distance },
          { label: 'Duration', value: text.duration },
          {
            label: figures?.speedLabel ?? 'Average',
            value: figures?.speed ?? NO_FIGURE,
          },
        ]}
      />
      {figures?.caveat && (
        <View className="flex-row gap-2">
          <Info size={iconPx.small} color={colors['text-faint']} />
          <Text size="caption" tone="faint" className="flex-1">
            {figures.caveat}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Its dot is the key to the marker on the map. */
function Moment({
  label,
  time,
  color,
}: {
  label: string;
  time: string;
  color: string;
}): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2">
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: color }}
      />
      <Text tone="faint" className="shrink">
        {`${label} `}
        <Text figure>{time}</Text>
      </Text>
    </View>
  );
}
