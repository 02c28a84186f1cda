import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/counts';
import type { Formats } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import {
  canJoin,
  canSplit,
  deleteSelected,
  planJoin,
  splitSelected,
} from '../lib/edits';
import { confirmJoin } from '../model/confirmJoin';
import type { Draft } from '../model/useDraft';

interface Props {
  draft: Draft;
  formats: Formats;
  isLassoOn: boolean;
}

export function EditTools({ draft, formats, isLassoOn }: Props): ReactElement {
  const { pieces, selection, change } = draft;
  const count = (amount: number, noun: string) =>
    formatCount(amount, noun, formats.locale);
  const selectedCount = [...selection.values()].flat().length;
  const hint = isLassoOn
    ? 'Draw around points, or tap one.'
    : 'Choose Lasso to select points.';

  async function join(): Promise<void> {
    const joined = await confirmJoin(planJoin(pieces, selection), formats);
    if (joined) change(joined);
  }

  return (
    <>
      <Text role="status" size="label" tone="faint" className="text-center">
        {selection.size > 0
          ? `${count(selectedCount, 'point')} selected in ${count(selection.size, 'segment')}`
          : pieces.length > 0
            ? `${count(pieces.length, 'segment')}. ${hint}`
            : 'No footprints are left on this day.'}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="danger"
          label="Delete"
          className="grow"
          disabled={selection.size === 0}
          onPress={() => change(deleteSelected(pieces, selection))}
        />
        <Button
          kind="outline"
          label="Split"
          className="grow"
          disabled={!canSplit(selection)}
          onPress={() => change(splitSelected(pieces, selection))}
        />
        <Button
          kind="outline"
          label="Join"
          className="grow"
          disabled={!canJoin(selection)}
          onPress={join}
        />
      </View>
    </>
  );
}
