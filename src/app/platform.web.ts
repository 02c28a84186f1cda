import { createElement, type ReactElement } from 'react';

import { createDemoStage } from '@/features/demo/lib/demoStage';
import { DemoButton } from '@/features/demo/ui/DemoButton';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { createDeviceLocation } from '@/shared/location/deviceLocation';
import { systemClock } from '@/shared/time/clock';

const stage = createDemoStage(systemClock, createDeviceLocation(systemClock));

export const { clock, location } = stage;

export function Demo(): ReactElement {
  return createElement(DemoButton, {
    stage,
    recording: useRecording().service,
  });
}
