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
