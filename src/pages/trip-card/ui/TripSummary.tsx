import { Info } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FigureText } from '@/entities/trip/lib/figureText';
import type { TimelinePart } from '@/entities/trip/lib/timeline';
import type { TripText } from '@/entities/trip/lib/tripText';
import { NO_FIGURE } from '@/shared/format/measures';
import { FigureStrip } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';
import { colors, iconPx } from '@/shared/ui/tokens';

import { MarkKey } from './MarkKey';
import { TimeSplit } from './TimeSplit';

interface Props {
  places?: string | null;
  text: TripText;
  /** Null while an older trip's timeline is being found. */
  figures: FigureText | null;
  parts: TimelinePart[];
  hasPhotoMarks: boolean;
}

export function TripSummary({
  places,
  text,
  figures,
  parts,
  hasPhotoMarks,
}: Props): ReactElement {
  const average = {
    label: figures?.speedLabel ?? 'Average',
    value: figures?.speed ?? NO_FIGURE,
  };
  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text tone="soft">{text.dates}</Text>
        {places ? <Text tone="faint">{places}</Text> : null}
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Keyed kind="start" label="Start" time={text.startTime} />
          <Keyed kind="end" label="End" time={text.endTime} />
          {hasPhotoMarks && <Keyed kind="photo" label="Photos" />}
        </View>
      </View>
      <FigureStrip
        figures={[
          { label: 'Distance', value: text.distance },
          { label: 'Duration', value: text.duration },
          ...(figures?.hasSpeed === false ? [] : [average]),
        ]}
      />
      {figures?.split && <TimeSplit parts={parts} {...figures.split} />}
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

function Keyed({
  kind,
  label,
  time,
}: {
  kind: 'start' | 'end' | 'photo';
  label: string;
  time?: string;
}): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2">
      <MarkKey kind={kind} />
      <Text tone="faint" className="shrink">
        {time ? `${label} ` : label}
        <Text figure>{time}</Text>
      </Text>
    </View>
  );
}
