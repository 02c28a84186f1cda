import {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { X } from 'lucide-react-native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import { formatDistance } from '@/shared/format/measures';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { colors, radiiPx } from '@/shared/ui/tokens';
import { useBottomEdgePx } from '@/shared/ui/useBottomClearancePx';

import { SUGGESTION_REACH_M } from '../lib/findMedia';
import { useChoice } from '../model/useChoice';
import { useLibrarySearch } from '../model/useLibrarySearch';
import { AddButton } from './AddButton';
import { ChoiceList } from './ChoiceList';

const SNAP_POINTS = ['85%'];
/** By default each part of the sheet reads as one slider, which hides what is in it. */
const NOT_A_SLIDER = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close the suggestions"
    />
  );
}

function Handle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-8 rounded-full bg-line-firm" />
    </View>
  );
}

/** It opens as it mounts. */
export function SuggestionsSheet({
  trip,
  onClosed,
}: {
  trip: Trip;
  onClosed(): void;
}): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const close = useCallback(() => sheet.current?.dismiss(), []);
  useEffect(() => {
    sheet.current?.present();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [close]);

  return (
    <BottomSheetModal
      ref={sheet}
      {...NOT_A_SLIDER}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={{
        backgroundColor: colors.page,
        borderTopLeftRadius: radiiPx.sheet,
        borderTopRightRadius: radiiPx.sheet,
      }}
      onDismiss={onClosed}
    >
      <Suggestions trip={trip} onDone={close} />
    </BottomSheetModal>
  );
}

function Suggestions({
  trip,
  onDone,
}: {
  trip: Trip;
  onDone(): void;
}): ReactElement {
  const reach = formatDistance(SUGGESTION_REACH_M, useFormats());
  const bottomPx = useBottomEdgePx();
  const search = useLibrarySearch(trip, 'route');
  const choice = useChoice(trip.id, search.found.data?.assets, onDone);
  return (
    <View accessibilityViewIsModal className="flex-1">
      <View className="flex-row items-start pb-3 pl-4 pr-1">
        <View className="flex-1 pt-2">
          <Text role="heading" size="title" bold>
            Suggested Memories
          </Text>
          <Text tone="faint">Tick the photos to keep with this trip.</Text>
        </View>
        <IconButton icon={X} kind="plain" label="Close" onPress={onDone} />
      </View>
      <ChoiceList
        trip={trip}
        search={search}
        choice={choice}
        List={BottomSheetFlatList}
        nothingFound={{
          title: 'No photos along this route',
          detail: `Photos appear here if they were taken during the trip, within ${reach} of its route.`,
        }}
      />
      {!search.needsAccess && (
        <View
          className="gap-2 border-t border-line px-4 pt-3"
          style={{ paddingBottom: bottomPx }}
        >
          <AddButton choice={choice} />
        </View>
      )}
    </View>
  );
}
