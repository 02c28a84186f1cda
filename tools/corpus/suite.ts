import { readFileSync } from 'node:fs';

export interface Check {
  name: string;
  /** Throws on a wrong answer. May give a figure to print. */
  run(): Promise<string | void>;
}

export type Suite = (corpusFolder: string) => Check[];

export function readJson<T>(path: string): T {
  return JSON.parse(readFileSync(path, 'utf8'));
}

export const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

export const percent = (share: number): string =>
  `${(share * 100).toFixed(1)}%`;
