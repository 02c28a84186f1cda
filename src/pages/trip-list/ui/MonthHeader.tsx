import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startOf, TRIPS_TOPIC, type Trip } from '@/entities/trip/lib/trip';
import { useStored } from '@/shared/db/useStored';
import { formatMoment } from '@/shared/format/dates';
import { formatDistance, type Formats } from '@/shared/format/measures';
import { Text } from '@/shared/ui/Text';

import { monthOf, readMonthDistanceM, sumDistanceM } from '../lib/months';
import type { Listed } from '../lib/search';

interface Props {
  firstTrip: Trip;
  /** During a search, the distance is that of the trips found. */
  matches: Listed[] | undefined;
  formats: Formats;
}

export function MonthHeader({
  firstTrip,
  matches,
  formats,
}: Props): ReactElement {
  const month = monthOf(firstTrip);
  const whole = useStored([TRIPS_TOPIC, 'month-distance', month], (reader) =>
    readMonthDistanceM(reader, month)
  );
  const distanceM = matches ? sumDistanceM(matches, month) : whole.data;
  return (
    <View
      testID="month-header"
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-3 pt-2"
    >
      <Text role="heading" size="lead" tone="soft" bold>
        {formatMoment(startOf(firstTrip), 'month', formats)}
      </Text>
      {distanceM !== undefined && (
        <Text size="label" tone="faint" figure>
          {formatDistance(distanceM, formats)}
        </Text>
      )}
    </View>
  );
}
