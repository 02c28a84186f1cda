import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useRef, useState } from 'react';

import { useDatabase } from '@/shared/db/DatabaseContext';
import { useAwakeWhile } from '@/shared/react/useAwakeWhile';
import { useClock } from '@/shared/time/useClock';
import { tell } from '@/shared/ui/dialog';
import { explainError, useAction } from '@/shared/ui/useAction';

import { readEarlierImport } from '../lib/importStore';
import { settleImports, storeTracks } from '../lib/importTracks';
import { readTracks, type Job, type TrackSet } from '../lib/readTracks';
import { Refusal } from '../lib/reading/refusal';
import { openPickedFile } from './pickedFile';

export interface Preview {
  kind: 'preview';
  tracks: TrackSet;
  /** When these same points were imported before, if they were. */
  earlierTs: number | null;
}

export type ImportStep = 'reading' | 'saving' | 'clearing';

export type ImportState =
  | { kind: 'start' }
  | { kind: 'working'; step: ImportStep; percent: number }
  | { kind: 'refused'; title: string; detail: string }
  | Preview
  /** The import is stored, but not yet all on the map. */
  | { kind: 'stalled'; detail: string; retry(): void }
  | { kind: 'done'; pointCount: number };

const START: ImportState = { kind: 'start' };

export function useImport(): {
  state: ImportState;
  choose(): void;
  accept(preview: Preview, joinsGaps: boolean): void;
  cancel(): void;
} {
  const db = useDatabase();
  const clock = useClock();
  const [state, setState] = useState<ImportState>(START);
  useAwakeWhile(state.kind === 'working');
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function begin(step: ImportStep): Required<Job> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    let shownPercent = -1;
    function onProgress(share: number): void {
      const percent = Math.floor(share * 100);
      if (percent === shownPercent || signal.aborted) return;
      shownPercent = percent;
      setState({ kind: 'working', step, percent });
    }
    onProgress(0);
    return { signal, onProgress };
  }

  const choose = useAction('Could not read the file', async () => {
    // Phones have no common type for GPX, so a filter would grey such files out.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets) return;
    const file = openPickedFile(assets[0]);
    const job = begin('reading');
    try {
      const tracks = await readTracks(file, job);
      const earlier = await db.read((reader) =>
        readEarlierImport(reader, tracks.fingerprint)
      );
      const earlierTs = earlier?.importedAt ?? null;
      if (!job.signal.aborted) setState({ kind: 'preview', tracks, earlierTs });
    } catch (error) {
      if (job.signal.aborted) return;
      setState(
        error instanceof Refusal
          ? { kind: 'refused', title: error.message, detail: error.advice }
          : START
      );
      if (!(error instanceof Refusal)) throw error;
    } finally {
      file.release();
    }
  });

  async function accept(preview: Preview, joinsGaps: boolean): Promise<void> {
    const job = begin('saving');
    const choices = { importedAt: clock.now(), joinsGaps };
    try {
      await storeTracks(db, preview.tracks, choices, job);
    } catch (error) {
      if (job.signal.aborted) return;
      setState(preview);
      return tell('Nothing was imported', explainError(error));
    }
    await settle(preview.tracks.points.count);
  }

  // It carries on when the screen closes.
  async function settle(pointCount: number): Promise<void> {
    const job = begin('clearing');
    try {
      await settleImports(db, job.onProgress);
      setState({ kind: 'done', pointCount });
    } catch (error) {
      const detail = explainError(error);
      setState({ kind: 'stalled', detail, retry: () => settle(pointCount) });
      if (job.signal.aborted) await tell('The import is not finished', detail);
    }
  }

  return {
    state,
    choose: choose.run,
    accept,
    cancel() {
      running.current?.abort();
      setState(START);
    },
  };
}
