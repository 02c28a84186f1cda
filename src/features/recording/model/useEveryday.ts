import { useFormats } from '@/entities/settings/model/useSettings';
import { useStored } from '@/shared/db/useStored';
import { formatMoment } from '@/shared/format/dates';
import { useClock, useClockReading } from '@/shared/time/useClock';
import { useAction } from '@/shared/ui/useAction';

import {
  EVERYDAY_TOPIC,
  modeAt,
  readEveryday,
  type EverydayMode,
} from '../lib/everyday';
import { useRecording } from './RecordingContext';

export function useEveryday(): {
  mode: EverydayMode;
  label: string;
  setMode(mode: EverydayMode): void;
} {
  const { service } = useRecording();
  const clock = useClock();
  const formats = useFormats();
  const { data: state } = useStored([EVERYDAY_TOPIC], readEveryday);
  const mode = useClockReading((nowTs) =>
    state ? modeAt(state, nowTs) : 'off'
  );
  const { run } = useAction('Could not change always-on', service.setEveryday);

  const ts = state?.pausedUntil ?? 0;
  const until = () =>
    formatMoment({ ts, utcOffsetMin: clock.utcOffsetMin(ts) }, 'time', formats);
  return {
    mode,
    label:
      mode === 'paused'
        ? `Paused until ${until()}`
        : mode === 'on'
          ? 'On'
          : 'Off',
    setMode: run,
  };
}
