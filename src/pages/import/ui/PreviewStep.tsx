import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import {
  inDateOrder,
  startingChoices,
  tracksOf,
  type Choices,
  type Preview,
  type PreviewTrack,
} from '@/features/import/lib/preview';
import { PreviewSummary } from '@/features/import/ui/PreviewSummary';
import { TrackRow } from '@/features/import/ui/TrackRow';
import { formatCount } from '@/shared/format/counts';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import { ImportFrame } from './ImportFrame';

interface Props {
  preview: Preview;
  onImport(preview: Preview, choices: Choices): void;
  onCancel(): void;
}

export function PreviewStep({
  preview,
  onImport,
  onCancel,
}: Props): ReactElement {
  const formats = useFormats();
  const [choices, setChoices] = useState(() => startingChoices(preview));
  const change = (some: Partial<Choices>) =>
    setChoices({ ...choices, ...some });
  const tracks = useMemo(() => inDateOrder(tracksOf(preview)), [preview]);
  const ticked = useMemo(
    () => tracks.filter((track) => choices.ticked.has(track)),
    [tracks, choices.ticked]
  );
  const fixed = tracks.filter(({ standing }) => standing === 'keepsCard');
  const isAllTicked = ticked.length === tracks.length;
  const { files } = preview;

  function toggle(track: PreviewTrack): void {
    const next = new Set(choices.ticked);
    if (!next.delete(track)) next.add(track);
    change({ ticked: next });
  }

  return (
    <ImportFrame
      footer={
        <View className="flex-row gap-2">
          <Button
            kind="outline"
            label="Cancel"
            className="flex-1"
            onPress={onCancel}
          />
          <Button
            label="Import"
            className="flex-1"
            disabled={ticked.length === 0}
            onPress={() => onImport(preview, choices)}
          />
        </View>
      }
    >
      <FlatList
        data={tracks}
        extraData={choices}
        keyExtractor={({ importId, trackNo }) => `${importId}/${trackNo}`}
        contentContainerClassName="px-4 pb-4 pt-2"
        ListHeaderComponent={
          <>
            <PreviewSummary
              preview={preview}
              ticked={ticked}
              choices={choices}
              formats={formats}
              onChange={change}
            />
            <View className="mt-3 min-h-touch flex-row items-center gap-4">
              <Text
                role="heading"
                size="lead"
                bold
                numberOfLines={2}
                className="flex-1"
              >
                {files.length === 1
                  ? files[0].name
                  : formatCount(files.length, 'file', formats.locale)}
              </Text>
              {tracks.length - fixed.length > 1 && (
                <Button
                  kind="link"
                  label={isAllTicked ? 'Tick none' : 'Tick all'}
                  onPress={() =>
                    change({ ticked: new Set(isAllTicked ? fixed : tracks) })
                  }
                />
              )}
            </View>
          </>
        }
        renderItem={({ item }) => (
          <TrackRow
            track={item}
            isTicked={choices.ticked.has(item)}
            joinsGaps={choices.joinsGaps}
            formats={formats}
            onToggle={() => toggle(item)}
          />
        )}
      />
    </ImportFrame>
  );
}
