import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Span } from '@/entities/footprint/lib/span';
import { setTripSpan, spanOf } from '@/entities/footprint/lib/moving/tripSpan';
import { useFormats } from '@/entities/settings/model/useSettings';
import { endOf, startOf } from '@/entities/trip/lib/trip';
import { updateTrip } from '@/entities/trip/lib/tripStore';
import {
  measureSpan,
  movedUtcOffsetMin,
  type Handle,
} from '@/features/trip-span/lib/choice';
import { surveyTrip } from '@/features/trip-span/lib/scopes';
import { useSpanSave } from '@/features/trip-span/model/useSpanSave';
import { useDatabase } from '@/shared/db/DatabaseContext';
import type { PageProps } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { unreadOf, UnreadPage } from '@/shared/ui/UnreadPage';

import { SpanScreen } from './SpanScreen';

export function AdjustTripPage({
  route,
  navigation,
}: PageProps<'AdjustTrip'>): ReactElement {
  const { tripId } = route.params;
  const db = useDatabase();
  const formats = useFormats();
  const [reachLevel, setReachLevel] = useState(0);
  const [chosen, setChosen] = useState<Span | null>(null);
  // Read at opening and not on each commit, or a new fix would move the slider under the finger.
  const query = useQuery({
    queryKey: ['trip-survey', tripId, reachLevel],
    queryFn: () => surveyTrip(db, tripId, reachLevel),
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  const survey = query.data;
  const offsetOf = (span: Span, handle: Handle) =>
    movedUtcOffsetMin(
      survey!,
      (handle === 'fromTs' ? startOf : endOf)(survey!.trip),
      span[handle]
    );
  const save = useSpanSave(
    'Could not adjust the trip',
    async (tx, span) => {
      await setTripSpan(tx, tripId, span);
      await updateTrip(tx, tripId, {
        startUtcOffsetMin: offsetOf(span, 'fromTs'),
        endUtcOffsetMin: offsetOf(span, 'toTs'),
      });
    },
    () => navigation.isFocused() && navigation.goBack()
  );

  if (!survey) return <UnreadPage state={unreadOf(query)} what="trip" />;

  const { trip } = survey;
  const span = chosen ?? spanOf(trip);
  const isChanged = span.fromTs !== trip.startTs || span.toTs !== trip.endTs;
  const losesRoute =
    trip.pointCount > 0 && measureSpan(survey, span).pointCount === 0;
  return (
    <SpanScreen
      survey={survey}
      span={span}
      formats={formats}
      utcOffsetMinOf={(handle) => offsetOf(span, handle)}
      heading={
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="shrink">
            <Text role="heading" size="heading" bold>
              Adjust start and end
            </Text>
            <Text size="label" tone="faint">
              {losesRoute
                ? 'Choose a time with footprints.'
                : 'What you trim stays on the map.'}
            </Text>
          </View>
          {survey.hasMore && (
            <Button
              kind="link"
              label="More time"
              busy={query.isPlaceholderData}
              onPress={() => setReachLevel(reachLevel + 1)}
            />
          )}
        </View>
      }
      saveLabel="Save"
      canSave={isChanged && !losesRoute}
      save={save}
      onChange={setChosen}
    />
  );
}
