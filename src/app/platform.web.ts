import { createElement, type ReactNode } from 'react';

import { createDemoStage } from '@/features/demo/lib/demoStage';
import { discardUnfinishedDemo } from '@/features/demo/lib/demoTrip';
import { DemoButton } from '@/features/demo/ui/DemoButton';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { useEveryday } from '@/features/recording/model/useEveryday';
import { createDeviceLocation } from '@/shared/location/deviceLocation';
import { systemClock } from '@/shared/time/clock';
import { noticeSteps } from '@/shared/time/noticeSteps';
import { createPageSteadyClock } from '@/shared/time/pageSteadyClock';

const realClock = noticeSteps(systemClock, createPageSteadyClock());
const stage = createDemoStage(realClock, createDeviceLocation(realClock));

export const { clock, location } = stage;
export const discardDemo = discardUnfinishedDemo;

export function Demo(): ReactNode {
  const { service } = useRecording();
  // The demo's clock runs in the past, which would disturb always-on and its pause.
  return (
    useEveryday().mode === 'off' &&
    createElement(DemoButton, { stage, recording: service })
  );
}
