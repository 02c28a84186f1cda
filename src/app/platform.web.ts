import { createElement, type ReactNode } from 'react';

import { createDemoStage } from '@/features/demo/lib/demoStage';
import { DemoButton } from '@/features/demo/ui/DemoButton';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { useEveryday } from '@/features/recording/model/useEveryday';
import { createDeviceLocation } from '@/shared/location/deviceLocation';
import { systemClock } from '@/shared/time/clock';

const stage = createDemoStage(systemClock, createDeviceLocation(systemClock));

export const { clock, location } = stage;

export function Demo(): ReactNode {
  const { service } = useRecording();
  // The demo's clock runs in the past, which would disturb always-on and its pause.
  return (
    useEveryday().mode === 'off' &&
    createElement(DemoButton, { stage, recording: service })
  );
}
