import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Lock, Undo2 } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import type { Day } from '@/features/editing/lib/days';
import { useDraft } from '@/features/editing/model/useDraft';
import { useSave } from '@/features/editing/model/useSave';
import { DayBar } from '@/features/editing/ui/DayBar';
import { DayList } from '@/features/editing/ui/DayList';
import { EditTools } from '@/features/editing/ui/EditTools';
import { formatMoment } from '@/shared/format/dates';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import { useClock } from '@/shared/time/useClock';
import { BackButton } from '@/shared/ui/BackButton';
import { Button } from '@/shared/ui/Button';
import { confirm } from '@/shared/ui/dialog';
import { IconButton } from '@/shared/ui/IconButton';
import { MapPage } from '@/shared/ui/MapPage';
import { Notice } from '@/shared/ui/Notice';
import { Segmented } from '@/shared/ui/Segmented';

import { DraftMap } from './DraftMap';

const TOOLS = [
  { value: false, label: 'Move' },
  { value: true, label: 'Lasso' },
];

interface Props {
  day: Day;
  /** Another day, or this one again, is being read. */
  isLoading: boolean;
  onOpenDay(ts: number): void;
}

export function DayEditor({ day, isLoading, onOpenDay }: Props): ReactElement {
  const navigation = useNavigation();
  const clock = useClock();
  const formats = useFormats();
  const draft = useDraft(day.pieces);
  const [isLassoOn, setLassoOn] = useState(false);
  const [isListOpen, setListOpen] = useState(false);

  const save = useSave(day.pieces, draft.pieces, formats, () =>
    onOpenDay(day.fromTs)
  );
  const isBusy = save.busy || isLoading;
  const hasUnsavedEdits = draft.isChanged && !isLoading;

  async function leave(go: () => void): Promise<void> {
    const sure =
      !hasUnsavedEdits ||
      (save.busy && (await save.outcome())) ||
      (await confirm({
        title: 'Discard your edits?',
        detail: 'They are not saved yet.',
        label: 'Discard edits',
        dismissLabel: 'Keep editing',
      }));
    if (sure) go();
  }
  usePreventRemove(hasUnsavedEdits, ({ data }) =>
    leave(() => navigation.dispatch(data.action))
  );
  const goToDay = (ts: number) =>
    leave(() => {
      setListOpen(false);
      onOpenDay(ts);
    });

  const locked = day.pieces.find(({ origin }) => origin.locked)?.origin;
  const noonTs = (day.fromTs + day.toTs) / 2;
  const noon = { ts: noonTs, utcOffsetMin: clock.utcOffsetMin(noonTs) };
  return (
    <MapPage
      lead={<BackButton />}
      mapNotice={<BaseMapNotice />}
      notices={
        locked && (
          <Notice
            icon={Lock}
            text={
              locked.tripId === null
                ? 'A file is still being imported. Edit it when that is done.'
                : 'Finish the open trip to edit its route.'
            }
          />
        )
      }
      controls={
        draft.isChanged && (
          <IconButton
            icon={Undo2}
            label="Undo"
            disabled={isBusy}
            onPress={draft.undo}
          />
        )
      }
      renderMap={(coveredPx) => (
        <DraftMap
          key={day.fromTs}
          draft={draft}
          bounds={day.bounds}
          coveredPx={coveredPx}
          isLassoOn={isLassoOn && !isBusy}
        />
      )}
    >
      <View className="gap-2" pointerEvents={isBusy ? 'none' : 'auto'}>
        <DayBar
          day={day}
          label={formatMoment(noon, 'date', formats)}
          onGoTo={goToDay}
          onOpenList={() => setListOpen(!isListOpen)}
        />
        {isListOpen ? (
          <>
            <DayList formats={formats} onPick={goToDay} />
            <Button
              kind="quiet"
              label="Cancel"
              onPress={() => setListOpen(false)}
            />
          </>
        ) : (
          <>
            <EditTools draft={draft} formats={formats} isLassoOn={isLassoOn} />
            <View className="flex-row items-center gap-2">
              <View className="grow">
                <Segmented
                  label="Tool"
                  options={TOOLS}
                  value={isLassoOn}
                  onChange={setLassoOn}
                />
              </View>
              <Button
                label={save.percent === null ? 'Save' : `${save.percent}%`}
                className="grow"
                busy={isBusy}
                disabled={!draft.isChanged}
                onPress={save.run}
              />
            </View>
          </>
        )}
      </View>
    </MapPage>
  );
}
