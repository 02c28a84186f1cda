import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Footprints } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import type { Span } from '@/entities/footprint/lib/span';
import { makeTrip } from '@/entities/footprint/lib/moving/tripSpan';
import { useFormats } from '@/entities/settings/model/useSettings';
import { findDay } from '@/features/editing/lib/days';
import { DayBar } from '@/features/editing/ui/DayBar';
import { DayList } from '@/features/editing/ui/DayList';
import {
  measureSpan,
  movingSpan,
  newTripOf,
  utcOffsetMinIn,
} from '@/features/trip-span/lib/choice';
import { surveyDay } from '@/features/trip-span/lib/scopes';
import type { Survey } from '@/features/trip-span/lib/survey';
import { useSpanSave } from '@/features/trip-span/model/useSpanSave';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { formatMoment } from '@/shared/format/dates';
import type { PageProps } from '@/shared/navigation/routes';
import { useClock } from '@/shared/time/useClock';
import { Button } from '@/shared/ui/Button';
import { Page, PageBody } from '@/shared/ui/Page';
import { StateMessage } from '@/shared/ui/StateMessage';
import { unreadOf, UnreadPage } from '@/shared/ui/UnreadPage';

import { SpanScreen } from './SpanScreen';

export function MakeTripPage({
  navigation,
}: PageProps<'MakeTrip'>): ReactElement {
  const db = useDatabase();
  const clock = useClock();
  const formats = useFormats();
  const [dayTs, setDayTs] = useState<number | null>(null);
  const [isListOpen, setListOpen] = useState(false);
  const [chosen, setChosen] = useState<{ survey: Survey; span: Span }>();
  // Read for each day and not on each commit, or a new fix would move the slider under the finger.
  const query = useQuery({
    queryKey: ['day-survey', dayTs],
    async queryFn() {
      const day = await findDay(db, dayTs, clock, 'always-on');
      return day && { day, survey: await surveyDay(db, day) };
    },
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  const survey = query.data?.survey;
  const save = useSpanSave(
    'Could not make the trip',
    (tx, span) => makeTrip(tx, newTripOf(survey!, span)),
    ({ tripId }) =>
      navigation.isFocused() && navigation.replace('TripCard', { tripId })
  );

  if (query.data === undefined)
    return <UnreadPage state={unreadOf(query)} what="footprints" />;
  if (query.data === null)
    return (
      <Page title="Make a trip" back>
        <StateMessage
          icon={Footprints}
          title="No always-on footprints yet"
          detail="With always-on, any part of a day can become a trip afterwards, even if you never tapped Start."
          action={{
            label: 'Go to Settings',
            onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
          }}
        />
      </Page>
    );

  function goToDay(ts: number): void {
    setListOpen(false);
    setDayTs(ts);
  }
  const { day } = query.data;
  const noonTs = (day.fromTs + day.toTs) / 2;
  const dayBar = (
    <DayBar
      day={day}
      label={formatMoment(
        { ts: noonTs, utcOffsetMin: clock.utcOffsetMin(noonTs) },
        'date',
        formats
      )}
      onGoTo={goToDay}
      onOpenList={() => setListOpen(!isListOpen)}
    />
  );
  const dayList = isListOpen && (
    <>
      <DayList formats={formats} only="always-on" onPick={goToDay} />
      <Button kind="quiet" label="Cancel" onPress={() => setListOpen(false)} />
    </>
  );
  if (!survey)
    return (
      <Page title="Make a trip" back>
        <PageBody>
          {dayBar}
          {dayList || (
            <StateMessage
              icon={Footprints}
              title="This day’s footprints lie within trips"
              detail="Choose another day, or adjust a trip on its card."
            />
          )}
        </PageBody>
      </Page>
    );

  const span = chosen?.survey === survey ? chosen.span : movingSpan(survey);
  const hasRoute = measureSpan(survey, span).pointCount > 1;
  return (
    <SpanScreen
      survey={survey}
      span={span}
      formats={formats}
      utcOffsetMinOf={(handle) => utcOffsetMinIn(survey, span[handle])}
      heading={dayBar}
      picker={dayList}
      saveLabel={hasRoute ? 'Make trip' : 'No route in this time'}
      canSave={hasRoute && !query.isPlaceholderData}
      save={save}
      onChange={(moved) => setChosen({ survey, span: moved })}
    />
  );
}
