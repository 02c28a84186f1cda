import { useNavigation } from '@react-navigation/native';
import { Check, FileUp, FileX, TriangleAlert } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import {
  useImport,
  type ImportStep,
  type Preview,
} from '@/features/import/model/useImport';
import { TrackPreview } from '@/features/import/ui/TrackPreview';
import { formatCount } from '@/shared/format/counts';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { Page, PageBody } from '@/shared/ui/Page';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { StateMessage } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';

const STEPS: Record<ImportStep, { title: string; detail: string }> = {
  reading: { title: 'Reading the file', detail: 'Nothing is imported yet.' },
  saving: { title: 'Saving the tracks', detail: 'Nothing is imported yet.' },
  clearing: {
    title: 'Clearing fog',
    detail: 'The tracks are saved. This carries on if you leave.',
  },
};

export function ImportPage(): ReactElement {
  const navigation = useNavigation();
  const { locale } = useFormats();
  const { state, choose, accept, cancel } = useImport();

  switch (state.kind) {
    case 'start':
      return (
        <Frame footer={<Button label="Choose a file" onPress={choose} />}>
          <StateMessage
            icon={FileUp}
            title="Bring in older routes"
            detail="Tracks from a GPX, KML or KMZ file of up to 50 MB clear fog and count toward your regions. The file stays on this phone."
          />
        </Frame>
      );
    case 'refused':
      return (
        <Frame footer={<Button label="Choose another file" onPress={choose} />}>
          <StateMessage
            icon={FileX}
            title={state.title}
            detail={state.detail}
          />
        </Frame>
      );
    case 'working': {
      const { title, detail } = STEPS[state.step];
      return (
        <Frame
          footer={
            state.step !== 'clearing' && (
              <DoubleTapGuard>
                <Button kind="outline" label="Cancel" onPress={cancel} />
              </DoubleTapGuard>
            )
          }
        >
          <View className="grow justify-center gap-3 px-6">
            <Text size="heading" figure className="text-center">
              {`${title} · ${state.percent}%`}
            </Text>
            <ProgressBar label={title} share={state.percent / 100} />
            <Text tone="faint" className="text-center">
              {detail}
            </Text>
          </View>
        </Frame>
      );
    }
    case 'preview':
      return (
        <PreviewStep preview={state} onImport={accept} onCancel={cancel} />
      );
    case 'stalled':
      return (
        <Frame footer={<Button label="Try again" onPress={state.retry} />}>
          <StateMessage
            icon={TriangleAlert}
            title="Saved, but not all on the map yet"
            detail={state.detail}
          />
        </Frame>
      );
    case 'done':
      return (
        <Frame
          footer={
            <DoubleTapGuard className="gap-2">
              <Button label="Done" onPress={navigation.goBack} />
              <Button
                kind="quiet"
                label="Import another file"
                onPress={choose}
              />
            </DoubleTapGuard>
          }
        >
          <StateMessage
            icon={Check}
            title={`Imported ${formatCount(state.pointCount, 'point', locale)}`}
            detail="Your fog and regions are up to date."
          />
        </Frame>
      );
  }
}

function Frame({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Page title="Import Footprints" back footer={footer}>
      <PageBody>{children}</PageBody>
    </Page>
  );
}

function PreviewStep({
  preview,
  onImport,
  onCancel,
}: {
  preview: Preview;
  onImport(preview: Preview, joinsGaps: boolean): void;
  onCancel(): void;
}): ReactElement {
  const formats = useFormats();
  const [joinsGaps, setJoinsGaps] = useState(false);
  return (
    <Frame
      footer={
        <View className="flex-row gap-2">
          <Button
            kind="outline"
            label="Cancel"
            className="flex-1"
            onPress={onCancel}
          />
          <Button
            label="Import"
            className="flex-1"
            onPress={() => onImport(preview, joinsGaps)}
          />
        </View>
      }
    >
      <TrackPreview
        preview={preview}
        formats={formats}
        joinsGaps={joinsGaps}
        onJoinsGaps={setJoinsGaps}
      />
    </Frame>
  );
}
