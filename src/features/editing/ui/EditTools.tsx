import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/counts';
import type { Formats } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import { canSplit, deleteSelected, splitSelected } from '../lib/edits';
import { holdingsOf } from '../lib/selection';
import { toolNeeds } from '../lib/toolNeeds';
import { confirmJoin } from '../model/confirmJoin';
import type { Draft } from '../model/useDraft';
import { KindKey } from './KindKey';

interface Props {
  draft: Draft;
  formats: Formats;
  isLassoOn: boolean;
}

/** Its height does not follow the selection, or the map would shift between two taps. */
export function EditTools({ draft, formats, isLassoOn }: Props): ReactElement {
  const { pieces, selection, join, isSelecting, change } = draft;
  const holdings = useMemo(() => holdingsOf(selection), [selection]);

  function status(): string {
    const count = (amount: number, noun: string) =>
      formatCount(amount, noun, formats.locale);
    if (isSelecting) return 'Selecting…';
    if (pieces.length === 0) return 'No footprints are left on this day.';
    if (selection.size === 0)
      return `${count(pieces.length, 'segment')}. ${isLassoOn ? 'Draw a loop, or tap.' : 'Choose Lasso to select.'}`;
    const pointCount = holdings.reduce((sum, one) => sum + one.pointCount, 0);
    return `${count(pointCount, 'point')} selected in ${count(selection.size, 'segment')}`;
  }

  async function joinEnds(): Promise<void> {
    const joined = await confirmJoin(join!, formats);
    if (joined) change(joined);
  }

  return (
    <>
      <View role="status" className="gap-1">
        <Text size="label" tone="soft" className="text-center">
          {status()}
        </Text>
        <KindKey pieces={pieces} holdings={holdings} locale={formats.locale} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="danger"
          label="Delete"
          className="grow"
          disabled={isSelecting || selection.size === 0}
          onPress={() => change(deleteSelected(pieces, selection))}
        />
        <Button
          kind="outline"
          label="Split"
          className="grow"
          disabled={isSelecting || !canSplit(selection)}
          onPress={() => change(splitSelected(pieces, selection))}
        />
        <Button
          kind="outline"
          label="Join"
          className="grow"
          disabled={isSelecting || !join}
          onPress={joinEnds}
        />
      </View>
      <View className="min-h-8">
        {toolNeeds(selection).map((need) => (
          <Text key={need} size="caption" tone="faint" className="text-center">
            {need}
          </Text>
        ))}
      </View>
    </>
  );
}
