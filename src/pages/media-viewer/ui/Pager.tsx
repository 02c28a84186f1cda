import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type LayoutRectangle } from 'react-native';

import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import type { Zoom } from './ZoomablePhoto';

interface Props {
  items: MediaItem[];
  index: number;
  onTurn(index: number): void;
  renderPage(item: MediaItem, zoom: Zoom): ReactElement;
}

/** One item at a time, turned by a swipe or by the arrows. */
export function Pager({
  items,
  index,
  onTurn,
  renderPage,
}: Props): ReactElement {
  const list = useRef<FlatList<MediaItem>>(null);
  const [{ width, height }, setSize] = useState<
    Pick<LayoutRectangle, 'width' | 'height'>
  >({ width: 0, height: 0 });
  // Either change moves every page, so the list starts again at the shown one.
  const listKey = `${width} ${items.length}`;
  const pageKey = `${listKey} ${index}`;
  const [zoomedKey, setZoomedKey] = useState<string | null>(null);
  if (zoomedKey !== null && zoomedKey !== pageKey) setZoomedKey(null);
  const isZoomed = zoomedKey === pageKey;

  function turnTo(to: number): void {
    list.current?.scrollToIndex({ index: to, animated: false });
    onTurn(to);
  }

  return (
    <>
      <View
        testID="pager"
        className="flex-1 overflow-hidden bg-scrim"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {width > 0 && (
          <FlatList
            key={listKey}
            ref={list}
            data={items}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            style={{ width }}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            keyExtractor={({ id }) => String(id)}
            getItemLayout={(_, at) => ({
              index: at,
              length: width,
              offset: at * width,
            })}
            onScroll={({ nativeEvent }) => {
              // In a browser, a list that was just replaced reports once more, from 0.
              if (nativeEvent.layoutMeasurement.width === 0) return;
              const to = Math.round(nativeEvent.contentOffset.x / width);
              if (to !== index && items[to]) onTurn(to);
            }}
            renderItem={({ item, index: at }) => (
              <View style={{ width, height }}>
                {renderPage(item, {
                  room: { width, height },
                  isZoomed: isZoomed && at === index,
                  onZoom: (on) => setZoomedKey(on ? `${listKey} ${at}` : null),
                })}
              </View>
            )}
          />
        )}
      </View>
      {items.length > 1 && (
        <View className="flex-row items-center justify-between px-1">
          <IconButton
            kind="plain"
            icon={ChevronLeft}
            label="Previous"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text size="label" tone="soft" figure>
            {`${index + 1} of ${items.length}`}
          </Text>
          <IconButton
            kind="plain"
            icon={ChevronRight}
            label="Next"
            disabled={index === items.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
    </>
  );
}
