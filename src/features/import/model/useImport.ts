import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useRef, useState } from 'react';

import { useDatabase } from '@/shared/db/DatabaseContext';
import { useAwakeWhile } from '@/shared/react/useAwakeWhile';
import { useClock } from '@/shared/time/useClock';
import { tell } from '@/shared/ui/dialog';
import { explainError, useAction } from '@/shared/ui/useAction';

import { addAsTrips } from '../lib/addAsTrips';
import {
  importIdsOf,
  publishImports,
  readFiles,
  removeImports,
} from '../lib/importFiles';
import { readImportCards } from '../lib/pastImports';
import type { Choices, Preview, PreviewFile, Problem } from '../lib/preview';
import { settleImports, type ImportControls } from '../lib/settleImports';
import { holdImports } from '../lib/storing/importStore';
import { openPickedFile } from './pickedFile';

export type ImportStep = 'reading' | 'clearing' | 'carding' | 'removing';

export interface Outcome {
  /** With only the tracks that were ticked. */
  files: PreviewFile[];
  joinsGaps: boolean;
  newTripCount: number;
}

export type ImportState =
  | { kind: 'start'; notice?: string }
  | { kind: 'working'; step: ImportStep; percent: number; onStop?(): void }
  | { kind: 'refused'; problems: Problem[] }
  | { kind: 'preview'; preview: Preview }
  /** The import is stored, but not yet all on the map. */
  | { kind: 'stalled'; detail: string; retry(): void; undo?(): void }
  | { kind: 'done'; outcome: Outcome; undo?(): void };

export interface Importing {
  state: ImportState;
  choose(): void;
  accept(preview: Preview, choices: Choices): Promise<void>;
  cancel(): void;
  remove(importIds: number[], notice: string): Promise<void>;
  addTrips(importId: number): Promise<number | null>;
  /** Goes on with imports that a full disk stopped. */
  resume(): Promise<void>;
}

const START: ImportState = { kind: 'start' };
const CANCELLED = 'Import cancelled. Nothing was changed.';
const UNDONE = 'Import undone. Its footprints and trips are gone.';

export function useImport(): Importing {
  const db = useDatabase();
  const clock = useClock();
  const [state, setState] = useState<ImportState>(START);
  useAwakeWhile(state.kind === 'working');
  /** Only reading stops with it. The rest carries on, with no more news for the screen. */
  const running = useRef<AbortController>(null);
  const unanswered = useRef<Preview>(null);

  function discard(preview: Preview | null): void {
    if (!preview) return;
    // It stays unseen if this fails, and the next launch clears it.
    removeImports(db, importIdsOf(preview.files)).catch(() => undefined);
  }
  function stop(): void {
    running.current?.abort();
    discard(unanswered.current);
    unanswered.current = null;
  }
  // eslint-disable-next-line react-hooks/exhaustive-deps -- it reads only refs and the database
  useEffect(() => stop, []);

  function cancel(): void {
    stop();
    setState({ kind: 'start', notice: CANCELLED });
  }

  function begin(
    step: ImportStep,
    onStop?: () => void
  ): Required<ImportControls> & { show(next: ImportState): void } {
    stop();
    const { signal } = (running.current = new AbortController());
    const show = (next: ImportState) => void (signal.aborted || setState(next));
    let shownPercent = -1;
    function onProgress(share: number): void {
      const percent = Math.floor(share * 100);
      if (percent > shownPercent)
        show({
          kind: 'working',
          step,
          percent: (shownPercent = percent),
          onStop,
        });
    }
    onProgress(0);
    return { signal, onProgress, show };
  }

  const choose = useAction('Could not read the files', async () => {
    // Phones have no common type for GPX, so a filter would grey such files out.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      base64: false,
    });
    if (!assets) return;
    const files = assets.map(openPickedFile);
    const job = begin('reading', cancel);
    try {
      const preview = await readFiles(db, files, clock.now(), job);
      if (job.signal.aborted) return discard(preview);
      unanswered.current = preview;
      job.show(
        preview.files.length > 0
          ? { kind: 'preview', preview }
          : { kind: 'refused', problems: preview.problems }
      );
    } catch (error) {
      job.show(START);
      if (!job.signal.aborted) throw error;
    } finally {
      for (const file of files) file.release();
    }
  });

  async function remove(importIds: number[], notice: string): Promise<void> {
    const job = begin('removing');
    try {
      await removeImports(db, importIds, job.onProgress);
      job.show({ kind: 'start', notice });
    } catch (error) {
      job.show(START);
      await tell('Could not remove all of it yet', explainError(error));
    }
  }

  async function settle(
    ending: () => Promise<ImportState>,
    undo?: () => void,
    resumes = false
  ): Promise<void> {
    const job = begin('clearing', undo);
    try {
      if (resumes) await db.write((tx) => holdImports(tx, 0));
      await settleImports(db, job.onProgress);
      job.show(await ending());
    } catch (error) {
      const detail = explainError(error);
      job.show({
        kind: 'stalled',
        detail,
        retry: () => settle(ending, undo, true),
        undo,
      });
      if (job.signal.aborted) await tell('The import is not finished', detail);
    }
  }

  async function accept(preview: Preview, choices: Choices): Promise<void> {
    if (unanswered.current !== preview) return;
    unanswered.current = null;
    const job = begin('clearing');
    let files: PreviewFile[];
    try {
      files = await publishImports(db, preview, choices);
    } catch (error) {
      discard(preview);
      job.show(START);
      return tell('Nothing was imported', explainError(error));
    }
    // The copy that an import replaced is gone, so there is nothing to go back to.
    const freshIds = importIdsOf(files.filter(({ replaces }) => !replaces));
    const undo =
      freshIds.length > 0 ? () => void remove(freshIds, UNDONE) : undefined;
    const keptCount = files
      .flatMap(({ tracks }) => tracks)
      .filter(({ standing }) => standing === 'keepsCard').length;
    await settle(async () => {
      const { tripCount } = await db.read((reader) =>
        readImportCards(reader, importIdsOf(files))
      );
      const newTripCount = tripCount - keptCount;
      const outcome = { files, joinsGaps: choices.joinsGaps, newTripCount };
      return { kind: 'done', outcome, undo };
    }, undo);
  }

  async function addTrips(importId: number): Promise<number | null> {
    const job = begin('carding');
    try {
      const count = await addAsTrips(db, importId, job.onProgress);
      return job.signal.aborted ? null : count;
    } catch (error) {
      void tell('Could not add all of the trips', explainError(error));
      return null;
    } finally {
      job.show(START);
    }
  }

  return {
    state,
    choose: () => choose.run(),
    accept,
    cancel,
    remove,
    addTrips,
    resume: () => settle(async () => START, undefined, true),
  };
}
