import { CircleAlert } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useFormats } from '@/entities/settings/model/useSettings';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import { formatMoment } from '@/shared/format/dates';
import { formatDuration } from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { Notice } from '@/shared/ui/Notice';
import { useAction } from '@/shared/ui/useAction';

import {
  forgetInterruption,
  INTERRUPTION_TOPIC,
  readInterruption,
} from '../lib/interruption';

export function InterruptionNotice(): ReactNode {
  const db = useDatabase();
  const clock = useClock();
  const formats = useFormats();
  const { data } = useStored([INTERRUPTION_TOPIC], readInterruption);
  const dismiss = useAction('That did not work', () =>
    db.write(forgetInterruption)
  );
  if (!data) return null;

  const from = {
    ts: data.fromTs,
    utcOffsetMin: clock.utcOffsetMin(data.fromTs),
  };
  const when = `${formatMoment(from, 'day', formats)} at ${formatMoment(from, 'time', formats)}`;
  return (
    <Notice
      icon={CircleAlert}
      text={`Recording stopped on ${when}, and missed ${formatDuration(data.lostMs)}.`}
      action={{ label: 'OK', onPress: () => dismiss.run() }}
    />
  );
}
