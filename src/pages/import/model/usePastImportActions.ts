import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { useFormats } from '@/entities/settings/model/useSettings';
import {
  readImportBounds,
  readImportCards,
  type PastImport,
} from '@/features/import/lib/pastImports';
import type { Importing } from '@/features/import/model/useImport';
import { warnOfOnlyCopies } from '@/features/media/lib/libraryCopies';
import { countShots } from '@/features/media/lib/mediaText';
import { useMediaKit } from '@/features/media/model/useMediaKit';
import { formatCount } from '@/shared/format/counts';
import type { StackRoutes } from '@/shared/navigation/routes';
import { ask, confirm, tell } from '@/shared/ui/dialog';
import { useAction, type Work } from '@/shared/ui/useAction';

export interface PastImportActions {
  viewTrips(): void;
  show: Work<number[]>;
  addTrips: Work<PastImport>;
  remove: Work<PastImport>;
}

/** What can be done with an import once it is stored. */
export function usePastImportActions(importing: Importing): PastImportActions {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { db, files, library } = useMediaKit();
  const { locale } = useFormats();
  const viewTrips = () => navigation.popTo('Tabs', { screen: 'Trips' });

  const show = useAction(
    'Could not find it on the map',
    async (importIds: number[]) => {
      const bounds = await readImportBounds(db, importIds);
      if (bounds)
        navigation.popTo('Tabs', { screen: 'Map', params: { bounds } });
      else await tell('Nothing to show', 'None of its points are on the map.');
    }
  );

  const addTrips = useAction(
    'Could not add the trips',
    async ({ id }: PastImport) => {
      const count = await importing.addTrips(id);
      if (count === 0)
        await tell(
          'No trips to add',
          'Its timed tracks are trips already, or their points were deleted.'
        );
      else if (count) {
        const goes = await ask({
          title: `Added ${formatCount(count, 'trip', locale)}`,
          detail: 'Each is filed under the day that it happened.',
          choices: [{ label: 'View trips', value: true }],
          dismissLabel: 'Done',
        });
        if (goes) viewTrips();
      }
    }
  );

  const remove = useAction(
    'Could not remove the import',
    async ({ id, fileName }: PastImport) => {
      const { tripCount, media } = await db.read((reader) =>
        readImportCards(reader, [id])
      );
      const cards =
        tripCount > 0
          ? ` and its ${formatCount(tripCount, 'trip', locale)}`
          : '';
      const sure = await confirm({
        title: `Remove ${fileName}?`,
        detail: [
          `This takes out its footprints${cards}, and nothing else. Fog returns wherever only this file cleared it.`,
          media.length > 0 &&
            `You have attached ${countShots(media)}, which will be removed too.`,
          media.length > 0 &&
            ((await warnOfOnlyCopies(library, media)) ??
              'Your library keeps its own copies.'),
        ]
          .filter(Boolean)
          .join(' '),
        label: 'Remove import',
      });
      if (!sure) return;
      await importing.remove([id], `Removed ${fileName}.`);
      if (media.length > 0) await sweepMediaFiles(db, files);
    }
  );

  return { viewTrips, show, addTrips, remove };
}
