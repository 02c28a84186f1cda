import type { ReactElement } from 'react';

import { WorkProgress } from '@/shared/ui/WorkProgress';

import type { JobKind, RunningJob } from '../lib/jobRunner';

const LABELS: Record<JobKind, string> = {
  backup: 'Backing up',
  restore: 'Restoring',
  connect: 'Connecting',
  passphrase: 'Saving the passphrase',
  offload: 'Saving originals to your drive',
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
    <WorkProgress
      label={LABELS[kind]}
      share={share}
      canCancel={kind !== 'tidy'}
      onCancel={() => onCancel(kind)}
    />
  );
}
