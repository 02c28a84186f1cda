import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { StoredPicture } from '@/entities/media/ui/Picture';

import { VideoMark } from './VideoMark';

/** By the number of tiles in the row. */
const TILE_SHAPES = ['', 'aspect-[3/2]', 'aspect-[4/3]', 'aspect-square'];

/** Rows of three, after one or two of two, so that the block has no hole. */
function toRows(items: MediaItem[]): MediaItem[][] {
  const rows: MediaItem[][] = [];
  for (let start = 0; start < items.length; start += rows.at(-1)!.length) {
    const leftCount = items.length - start;
    rows.push(items.slice(start, start + (leftCount % 3 === 0 ? 3 : 2)));
  }
  return rows;
}

export function MediaGrid({
  items,
  labelOf,
  onOpen,
}: {
  items: MediaItem[];
  labelOf(item: MediaItem): string;
  onOpen(item: MediaItem): void;
}): ReactElement {
  return (
    <View className="gap-1 overflow-hidden rounded-card">
      {toRows(items).map((row) => (
        <View key={row[0].id} className="flex-row gap-1">
          {row.map((item) => (
            <Pressable
              key={item.id}
              role="button"
              testID="media-tile"
              aria-label={labelOf(item)}
              onPress={() => onOpen(item)}
              className={`flex-1 bg-panel active:opacity-70 ${TILE_SHAPES[row.length]}`}
            >
              <StoredPicture path={item.thumbUri} />
              <VideoMark shot={item} />
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
