import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { haversineM } from '@/shared/geo/sphere';
import { readFileFacts } from '@/shared/photos/web/fileFacts';
import { cleanBytes } from '@tools/support/media/cleanBytes';
import {
  isVideoName,
  readCorpusFiles,
  type CorpusFile,
} from '@tools/support/media/corpusFiles';
import { locationTags } from '@tools/support/media/exiftool';

import type { Suite } from './suite';

const CHANGED_TS = Date.UTC(2001, 0, 1);

async function checkFacts(
  path: string,
  { file, captureDate, lat, lon }: CorpusFile
): Promise<void> {
  const { captureTs, place } = await readFileFacts(
    new File([readFileSync(path)], file, {
      type: isVideoName(file) ? 'video/mp4' : 'image/jpeg',
      lastModified: CHANGED_TS,
    })
  );
  assert.equal(captureTs, captureDate ? Date.parse(captureDate) : CHANGED_TS);
  if (lat === null || lon === null) assert.equal(place, null);
  else assert(place && haversineM(place, { lat, lon }) < 1, 'wrong place');
}

async function checkCleaning(path: string, { file }: CorpusFile) {
  const folder = mkdtempSync(join(tmpdir(), 'corpus-'));
  try {
    writeFileSync(join(folder, file), await cleanBytes(readFileSync(path)));
    assert.deepEqual(locationTags(join(folder, file)), []);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** What needs a decoder is in e2e/media.spec.ts. */
export const media: Suite = (folder) =>
  readCorpusFiles(folder).map((expected) => ({
    name: `media/${expected.file}`,
    async run() {
      const path = `${folder}/media/${expected.file}`;
      await checkFacts(path, expected);
      if (isVideoName(path)) await checkCleaning(path, expected);
    },
  }));
