import { FileUp, Info } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import { readPastImports } from '@/features/import/lib/pastImports';
import { LIMITS_TEXT } from '@/features/import/lib/reading/refusal';
import { IMPORTS_TOPIC } from '@/features/import/lib/storing/importStore';
import type { Importing } from '@/features/import/model/useImport';
import { PastImportRow } from '@/features/import/ui/PastImportRow';
import { useStored } from '@/shared/db/useStored';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { Notice } from '@/shared/ui/Notice';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed, StateMessage } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';

import type { PastImportActions } from '../model/usePastImportActions';
import { ImportFrame } from './ImportFrame';

const WHAT_OPENS =
  'GPX, KML and KMZ files, or a zip from Strava or Apple Health, clear fog and become trips. They stay on this phone.';

export function StartStep({
  notice,
  importing,
  actions,
}: {
  notice?: string;
  importing: Importing;
  actions: PastImportActions;
}): ReactElement {
  const formats = useFormats();
  const past = useStored([IMPORTS_TOPIC], readPastImports);
  const empty = past.isError ? (
    <ReadFailed what="your past imports" onRetry={past.refetch} />
  ) : past.data ? (
    <StateMessage
      icon={FileUp}
      title="Bring in older routes"
      detail={WHAT_OPENS}
    />
  ) : (
    <Skeleton blocks={['h-emblem']} />
  );
  return (
    <ImportFrame
      footer={
        <DoubleTapGuard className="gap-2">
          <Button label="Choose files" onPress={importing.choose} />
        </DoubleTapGuard>
      }
    >
      <FlatList
        data={past.data}
        keyExtractor={({ id }) => String(id)}
        contentContainerClassName="grow gap-3 px-4 pb-4 pt-2"
        ListHeaderComponent={
          <View className="gap-4">
            {notice && <Notice icon={Info} text={notice} />}
            {!!past.data?.length && (
              <>
                <Text tone="soft">{WHAT_OPENS}</Text>
                <Text role="heading" size="lead" bold>
                  Past imports
                </Text>
              </>
            )}
          </View>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          <Text size="caption" tone="faint" className="px-4 text-center">
            {LIMITS_TEXT}
          </Text>
        }
        renderItem={({ item }) => (
          <PastImportRow
            past={item}
            formats={formats}
            onShow={() => actions.show.run([item.id])}
            onAddTrips={() => actions.addTrips.run(item)}
            onResume={importing.resume}
            onRemove={() => actions.remove.run(item)}
          />
        )}
      />
    </ImportFrame>
  );
}
