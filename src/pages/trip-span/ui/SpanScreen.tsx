import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Span } from '@/entities/footprint/lib/span';
import {
  measureSpan,
  nudgeHandle,
  NUDGE_MS,
  type Handle,
} from '@/features/trip-span/lib/choice';
import type { Survey } from '@/features/trip-span/lib/survey';
import type { SpanSave } from '@/features/trip-span/model/useSpanSave';
import { HandleRow } from '@/features/trip-span/ui/HandleRow';
import { SpanMap } from '@/features/trip-span/ui/SpanMap';
import { HANDLES, SpanSlider } from '@/features/trip-span/ui/SpanSlider';
import { formatIsoDay, formatMoment } from '@/shared/format/dates';
import {
  formatDistance,
  formatExactDuration,
  type Formats,
} from '@/shared/format/measures';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import { BackButton } from '@/shared/ui/BackButton';
import { Button } from '@/shared/ui/Button';
import { Figure } from '@/shared/ui/Figure';
import { MapPage } from '@/shared/ui/MapPage';

interface Props {
  survey: Survey;
  span: Span;
  formats: Formats;
  utcOffsetMinOf(handle: Handle): number;
  heading: ReactNode;
  /** Shown in place of the controls. */
  picker?: ReactNode;
  saveLabel: string;
  canSave: boolean;
  save: SpanSave;
  onChange(span: Span): void;
}

/** The route on a map over a two-handled slider of time, with the figures that its card will have. */
export function SpanScreen({
  survey,
  span,
  formats,
  utcOffsetMinOf,
  heading,
  picker,
  saveLabel,
  canSave,
  save,
  onChange,
}: Props): ReactElement {
  const { distanceM, durationMs } = measureSpan(survey, span);
  const momentOf = (times: Span, handle: Handle) => ({
    ts: times[handle],
    utcOffsetMin: utcOffsetMinOf(handle),
  });
  const isOneDay =
    formatIsoDay(momentOf(survey.range, 'fromTs')) ===
    formatIsoDay(momentOf(survey.range, 'toTs'));
  const timeText = (handle: Handle) =>
    (isOneDay
      ? ''
      : `${formatMoment(momentOf(span, handle), 'day', formats)}, `) +
    formatMoment(momentOf(span, handle), 'exactTime', formats);

  return (
    <MapPage
      isLight
      lead={<BackButton />}
      mapNotice={<BaseMapNotice />}
      renderMap={(coveredPx) => (
        <SpanMap
          key={`${survey.range.fromTs} ${survey.range.toTs}`}
          survey={survey}
          span={span}
          coveredPx={coveredPx}
        />
      )}
    >
      <View className="gap-1" pointerEvents={save.busy ? 'none' : 'auto'}>
        <View className="mb-1">{heading}</View>
        {picker || (
          <>
            <View className="flex-row flex-wrap justify-evenly gap-x-4">
              <Figure
                size="title"
                label="Distance"
                value={formatDistance(distanceM, formats)}
              />
              <Figure
                size="title"
                label="Duration"
                value={formatExactDuration(durationMs)}
              />
            </View>
            <SpanSlider
              survey={survey}
              span={span}
              timeText={timeText}
              onChange={onChange}
            />
            {HANDLES.map(({ handle, label, color }) => (
              <HandleRow
                key={handle}
                label={label}
                color={color}
                time={timeText(handle)}
                onNudge={(direction) =>
                  onChange(
                    nudgeHandle(survey, span, handle, direction * NUDGE_MS)
                  )
                }
              />
            ))}
            <Button
              className="mt-1"
              label={
                save.busy && save.share !== null
                  ? `Saving… ${Math.round(save.share * 100)}%`
                  : saveLabel
              }
              busy={save.busy}
              disabled={!canSave}
              onPress={() => save.run(span)}
            />
          </>
        )}
      </View>
    </MapPage>
  );
}
