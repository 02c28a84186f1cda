import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Formats } from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import { describePastImport } from '../lib/importText';
import type { PastImport } from '../lib/pastImports';

interface Props {
  past: PastImport;
  formats: Formats;
  onShow(): void;
  onAddTrips(): void;
  onResume(): void;
  onRemove(): void;
}

export function PastImportRow({
  past,
  formats,
  onShow,
  onAddTrips,
  onResume,
  onRemove,
}: Props): ReactElement {
  const { fileName, status, canAddTrips } = past;
  const { detail, note } = describePastImport(past, useClock(), formats);
  return (
    <View
      role="group"
      aria-label={fileName}
      className="rounded-card border border-line pl-4 pr-1 pt-1"
    >
      <View className="flex-row gap-2">
        <View className="flex-1 pt-2">
          <Text size="lead" bold numberOfLines={2}>
            {fileName}
          </Text>
          <Text size="label" tone="faint">
            {detail}
          </Text>
          {note && (
            <Text size="label" tone={status === 'held' ? 'accent' : 'soft'}>
              {note}
            </Text>
          )}
        </View>
        <IconButton
          kind="plain"
          icon={Trash2}
          label={`Remove ${fileName}`}
          onPress={onRemove}
        />
      </View>
      <View className="min-h-3 flex-row flex-wrap gap-x-6">
        {status !== 'removing' && (
          <Button kind="link" label="Show on map" onPress={onShow} />
        )}
        {status === 'settled' && canAddTrips === 1 && (
          <Button kind="link" label="Add as trips" onPress={onAddTrips} />
        )}
        {status === 'held' && (
          <Button kind="link" label="Try again" onPress={onResume} />
        )}
      </View>
    </View>
  );
}
