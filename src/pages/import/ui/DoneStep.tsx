import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import { importIdsOf } from '@/features/import/lib/importFiles';
import type { Outcome } from '@/features/import/model/useImport';
import { TracksCover } from '@/features/import/ui/TrackSketch';
import { formatCount } from '@/shared/format/counts';
import { formatDistance } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { PageBody } from '@/shared/ui/Page';
import { Text } from '@/shared/ui/Text';

import type { PastImportActions } from '../model/usePastImportActions';
import { ImportFrame } from './ImportFrame';

interface Props {
  outcome: Outcome;
  actions: PastImportActions;
  onMore(): void;
  onUndo?(): void;
}

export function DoneStep({
  outcome: { files, joinsGaps, newTripCount },
  actions: { viewTrips, show },
  onMore,
  onUndo,
}: Props): ReactElement {
  const formats = useFormats();
  const tracks = useMemo(() => files.flatMap((file) => file.tracks), [files]);
  const count = (value: number, noun: string) =>
    formatCount(value, noun, formats.locale);
  const distanceM = tracks.reduce((sum, track) => sum + track.distanceM, 0);
  const hasTrips =
    newTripCount > 0 || tracks.some(({ standing }) => standing === 'keepsCard');
  const added =
    newTripCount > 0 ? `${count(newTripCount, 'trip')} added.\n` : '';
  return (
    <ImportFrame
      footer={
        <DoubleTapGuard className="gap-2">
          {hasTrips && <Button label="View trips" onPress={viewTrips} />}
          <Button
            kind={hasTrips ? 'outline' : 'filled'}
            label="Show on map"
            busy={show.busy}
            onPress={() => show.run(importIdsOf(files))}
          />
          <View className="flex-row gap-2">
            {onUndo && (
              <Button
                kind="quiet"
                label="Undo"
                className="flex-1"
                onPress={onUndo}
              />
            )}
            <Button
              kind="quiet"
              label="Import more"
              className="flex-1"
              onPress={onMore}
            />
          </View>
        </DoubleTapGuard>
      }
    >
      <PageBody>
        <View className="grow justify-center gap-2">
          <TracksCover tracks={tracks} joinsGaps={joinsGaps} />
          <Text role="heading" size="title" bold className="mt-4 text-center">
            {`Imported ${count(tracks.length, 'track')}`}
          </Text>
          <Text tone="faint" className="text-center">
            {`${added}Fog cleared along ${formatDistance(distanceM, formats)}.`}
          </Text>
        </View>
      </PageBody>
    </ImportFrame>
  );
}
