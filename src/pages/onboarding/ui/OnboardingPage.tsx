import {
  BatteryMedium,
  CloudFog,
  Footprints,
  LocateFixed,
  Lock,
  Route,
  ToggleLeft,
  type LucideIcon,
} from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChangeSettings } from '@/entities/settings/model/useSettings';
import type { RoutePiece } from '@/entities/trip/lib/routePieces';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { PageBody } from '@/shared/ui/Page';
import { Row } from '@/shared/ui/Rows';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';
import { useBottomEdgePx } from '@/shared/ui/useBottomClearancePx';

/** A stroll through city blocks, as a picture. */
const STROLL: RoutePiece[] = [
  {
    kind: 'line',
    coordinates: [
      [0, 0],
      [5, 1],
      [4.2, 5],
      [9, 6],
      [9.9, 1.6],
      [15, 2.6],
      [14.4, 5.6],
      [19, 8.4],
    ],
  },
];

type Step = 'fog' | 'precise' | 'always';

const STEPS: Record<
  Step,
  { title: string; points: [LucideIcon, string][]; accept: string }
> = {
  fog: {
    title: 'Your map starts in fog',
    points: [
      [CloudFog, 'It clears only where you have really been.'],
      [
        Route,
        'Each trip becomes a card with its route, duration and distance.',
      ],
      [Lock, 'It all stays on this device. No account, no ads, no tracking.'],
    ],
    accept: 'Continue',
  },
  precise: {
    title: 'Allow precise location',
    points: [
      [
        LocateFixed,
        'Fog clears within a few steps of you, so an approximate position is not enough.',
      ],
      [
        Lock,
        'Nothing is recorded until you start a trip or turn on always-on.',
      ],
    ],
    accept: 'Allow location',
  },
  always: {
    title: 'Clear fog every day?',
    points: [
      [
        Footprints,
        '“Always” access lets fog clear while the app is closed. Trips work without it.',
      ],
      [BatteryMedium, 'Recording in the background uses more battery.'],
      [ToggleLeft, 'It starts only when you turn on always-on from the map.'],
    ],
    accept: 'Allow “Always”',
  },
};

export function OnboardingPage(): ReactElement {
  const { service, location } = useRecording();
  const changeSettings = useChangeSettings();
  const { top } = useSafeAreaInsets();
  const bottomPx = useBottomEdgePx();
  const [step, setStep] = useState<Step>('fog');

  const advance = useAction(
    'Could not ask for permission',
    async (accepted: boolean) => {
      if (step === 'fog') return setStep('precise');
      if (accepted)
        await (step === 'precise'
          ? service.requestPrecise()
          : service.requestAlways());
      const { grant, always } = await location.readAccess();
      // A browser has no "always", and no settings to open.
      const canOfferAlways =
        step === 'precise' &&
        grant === 'precise' &&
        !always &&
        location.openSettings;
      if (canOfferAlways) setStep('always');
      else changeSettings({ onboarding: { grant, always } });
    }
  );

  const { title, points, accept } = STEPS[step];
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottomPx }}
    >
      <PageBody>
        <View className="mt-2 min-h-emblem grow overflow-hidden rounded-sheet">
          <RouteCover pieces={STROLL} />
        </View>
        <View className="gap-2">
          <Text role="heading" size="display" bold>
            {title}
          </Text>
          <View>
            {points.map(([icon, label]) => (
              <Row key={label} icon={icon} label={label} />
            ))}
          </View>
        </View>
      </PageBody>
      <DoubleTapGuard step={step} className="gap-1 px-4">
        <Button
          label={accept}
          busy={advance.busy}
          onPress={() => advance.run(true)}
        />
        {step !== 'fog' && (
          <Button
            kind="quiet"
            label="Not now"
            onPress={() => advance.run(false)}
          />
        )}
      </DoubleTapGuard>
    </View>
  );
}
