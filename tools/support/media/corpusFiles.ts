import { readJson } from '@tools/corpus/suite';

export interface CorpusFile {
  file: string;
  sha256: string;
  /** With no offset, it is local time. */
  captureDate: string | null;
  lat: number | null;
  lon: number | null;
}

export const readCorpusFiles = (corpusFolder: string): CorpusFile[] =>
  readJson(`${corpusFolder}/media/expected.json`);

export const isVideoName = (name: string): boolean =>
  /\.(mp4|mov|m4v|3gp)$/i.test(name);
