import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/shared/format/measures';
import { Text } from '@/shared/ui/Text';

import type { DraftPiece } from '../lib/editWriter';
import { kindOf, KINDS, type Kind } from '../lib/kinds';
import type { Holding } from '../lib/selection';
import { INK_COLORS } from './inks';

const NAMES: Record<Kind, string> = {
  trip: 'Trip',
  import: 'Import',
  'always-on': 'Always-on',
  bridge: 'Added line',
};

interface Props {
  pieces: readonly DraftPiece[];
  holdings: readonly Holding[];
  locale: string;
}

/** What each colour stands for and, with a selection, how many of its points that holds. */
export function KindKey({ pieces, holdings, locale }: Props): ReactElement {
  const present = useMemo(
    () =>
      KINDS.filter((kind) =>
        pieces.some(({ origin }) => !origin.locked && kindOf(origin) === kind)
      ),
    [pieces]
  );
  const entries =
    holdings.length === 0
      ? present.map((kind) => ({ kind, label: NAMES[kind] }))
      : holdings.map(({ kind, ownerCount, pointCount }) => ({
          kind,
          label: `${ownerCount > 1 ? `${ownerCount} ${kind}s` : NAMES[kind]}: ${formatNumber(pointCount, locale)}`,
        }));
  return (
    <View className="min-h-4 flex-row flex-wrap justify-center gap-x-3">
      {entries.map(({ kind, label }) => (
        <View key={kind} className="flex-row items-center gap-1">
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: INK_COLORS[kind] }}
          />
          <Text size="caption" tone="soft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
