import {
  CalendarDays,
  FileDown,
  FileUp,
  MapPin,
  Route,
  Share,
} from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { useFormats } from '@/entities/settings/model/useSettings';
import { formatBytes, formatNumber } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { Notice } from '@/shared/ui/Notice';
import { Page, PageBody } from '@/shared/ui/Page';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { StateMessage } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';
import { WorkProgress } from '@/shared/ui/WorkProgress';

import { useExportAll, type ExportState } from '../model/useExportAll';

const CONTENTS = [
  {
    folder: 'trips',
    icon: Route,
    label: 'Trips',
    detail: 'A file for each trip',
  },
  {
    folder: 'imports',
    icon: FileUp,
    label: 'Imports',
    detail: 'What did not become a trip',
  },
  {
    folder: 'always-on',
    icon: CalendarDays,
    label: 'Always-on',
    detail: 'A file for each month',
  },
] as const;

export function ExportAllPage(): ReactElement {
  const state = useExportAll();
  const { locale } = useFormats();
  if (state.kind === 'empty')
    return (
      <Page title="Export all" back>
        <StateMessage
          icon={FileDown}
          title="Nothing to export yet"
          detail="Record a trip or turn on always-on, and come back."
        />
      </Page>
    );
  return (
    <Page
      title="Export all"
      back
      footer={<Step state={state} locale={locale} />}
    >
      <PageBody>
        <Text size="lead" tone="soft">
          Everywhere you have been, as one zip of GPX files that other apps can
          open. Photos and videos are not in it.
        </Text>
        <RowGroup>
          {CONTENTS.map(({ folder, ...row }) => (
            <Row
              key={folder}
              {...row}
              value={
                state.kind === 'ready'
                  ? formatNumber(state.archive.counts[folder], locale)
                  : undefined
              }
            />
          ))}
        </RowGroup>
        <Notice
          icon={MapPin}
          text="The file holds exact places and times, your home among them, and is not encrypted."
        />
      </PageBody>
    </Page>
  );
}

function Step({
  state,
  locale,
}: {
  state: Exclude<ExportState, { kind: 'empty' }>;
  locale: string;
}): ReactNode {
  if (state.kind === 'idle')
    return (
      <Button icon={FileDown} label="Make the zip" onPress={state.start} />
    );
  if (state.kind === 'working')
    return (
      <WorkProgress
        label="Exporting"
        share={state.share}
        onCancel={state.cancel}
      />
    );
  return (
    <DoubleTapGuard className="gap-2">
      <Text role="status" tone="good" bold className="text-center">
        {`Your zip is ready · ${formatBytes(state.archive.sizeBytes, locale)}`}
      </Text>
      <Button
        icon={Share}
        label="Save or send"
        busy={state.isSending}
        onPress={state.send}
      />
    </DoubleTapGuard>
  );
}
