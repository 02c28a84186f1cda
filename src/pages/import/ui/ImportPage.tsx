import { FileX, TriangleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import { describeProblem } from '@/features/import/lib/importText';
import { useImport, type ImportStep } from '@/features/import/model/useImport';
import { ProblemList } from '@/features/import/ui/ProblemList';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { PageBody } from '@/shared/ui/Page';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { StateMessage } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';

import { usePastImportActions } from '../model/usePastImportActions';
import { DoneStep } from './DoneStep';
import { ImportFrame } from './ImportFrame';
import { PreviewStep } from './PreviewStep';
import { StartStep } from './StartStep';

const CARRIES_ON = 'This carries on if you leave.';
const STEPS: Record<ImportStep, { title: string; detail: string }> = {
  reading: { title: 'Reading', detail: 'Nothing is imported yet.' },
  clearing: {
    title: 'Clearing fog',
    detail: `The tracks are saved. ${CARRIES_ON}`,
  },
  carding: { title: 'Adding trips', detail: CARRIES_ON },
  removing: { title: 'Removing', detail: CARRIES_ON },
};

export function ImportPage(): ReactElement {
  const { locale } = useFormats();
  const importing = useImport();
  const actions = usePastImportActions(importing);
  const { state, choose } = importing;

  switch (state.kind) {
    case 'start':
      return (
        <StartStep
          notice={state.notice}
          importing={importing}
          actions={actions}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={state.preview}
          onImport={importing.accept}
          onCancel={importing.cancel}
        />
      );
    case 'done':
      return (
        <DoneStep
          outcome={state.outcome}
          actions={actions}
          onMore={choose}
          onUndo={state.undo}
        />
      );
    case 'refused': {
      const { problems } = state;
      const [first] = problems;
      return (
        <ImportFrame
          footer={<Button label="Choose other files" onPress={choose} />}
        >
          <PageBody>
            {problems.length === 1 ? (
              <StateMessage
                icon={FileX}
                title={first.title}
                detail={describeProblem(first)}
              />
            ) : (
              <>
                <StateMessage
                  icon={FileX}
                  title="No tracks could be read"
                  detail="Nothing was changed."
                />
                <ProblemList problems={problems} locale={locale} />
              </>
            )}
          </PageBody>
        </ImportFrame>
      );
    }
    case 'working': {
      const { step, percent, onStop } = state;
      const { title, detail } = STEPS[step];
      return (
        <ImportFrame
          footer={
            onStop && (
              <DoubleTapGuard>
                <Button
                  kind="outline"
                  label={step === 'reading' ? 'Cancel' : 'Stop and undo'}
                  onPress={onStop}
                />
              </DoubleTapGuard>
            )
          }
        >
          <View className="grow justify-center gap-3 px-8">
            <Text size="heading" figure className="text-center">
              {`${title} · ${percent}%`}
            </Text>
            <ProgressBar label={title} share={percent / 100} />
            <Text tone="faint" className="text-center">
              {detail}
            </Text>
          </View>
        </ImportFrame>
      );
    }
    case 'stalled':
      return (
        <ImportFrame
          footer={
            <DoubleTapGuard className="gap-2">
              <Button label="Try again" onPress={state.retry} />
              {state.undo && (
                <Button kind="quiet" label="Undo" onPress={state.undo} />
              )}
            </DoubleTapGuard>
          }
        >
          <PageBody>
            <StateMessage
              icon={TriangleAlert}
              title="Saved, but not all on the map yet"
              detail={state.detail}
            />
          </PageBody>
        </ImportFrame>
      );
  }
}
