import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import type { JobKind, RunningJob } from '../lib/jobRunner';

const LABELS: Record<JobKind, string> = {
  backup: 'Backing up',
  restore: 'Restoring',
  connect: 'Connecting',
  passphrase: 'Saving the passphrase',
  offload: 'Moving originals to your drive',
  bringBack: 'Bringing originals back',
  tidy: 'Tidying up',
};

export function JobProgress({
  job: { kind, share },
  onCancel,
}: {
  job: RunningJob;
  onCancel(kind: JobKind): void;
}): ReactElement {
  return (
    <DoubleTapGuard className="gap-2">
      <View className="flex-row gap-3">
        <Text size="lead" className="flex-1">
          {LABELS[kind]}
        </Text>
        <Text size="lead" figure>{`${Math.round(share * 100)}%`}</Text>
      </View>
      <ProgressBar label={LABELS[kind]} share={share} />
      <Button
        kind="quiet"
        label="Cancel"
        disabled={kind === 'tidy'}
        onPress={() => onCancel(kind)}
      />
    </DoubleTapGuard>
  );
}
