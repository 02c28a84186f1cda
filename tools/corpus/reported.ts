import assert from 'node:assert/strict';

import type { LatLon } from '@/shared/geo/sphere';
import type { Trace } from '@tools/trace/readTrace';
import { traceFile } from '@tools/trace/traceFile';

import { assertClear, assertFogged } from './fogChecks';
import { readJson, type Suite } from './suite';

const IMPORTED_AT = Date.UTC(2100, 0);

const dayOf = (ts: number): string => new Date(ts).toISOString().slice(0, 10);

/** One for each kind of answer in expected.json. */
const CHECKS: Record<string, (trace: Trace, expected: never) => void> = {
  points({ points }, expected: number | [number, number]) {
    const [least, most = least] = [expected].flat();
    assert(
      points.length >= least && points.length <= most,
      `${points.length} points`
    );
  },
  days({ points }, expected: 'import' | [string, string]) {
    assert.deepEqual(
      [points[0], points.at(-1)!].map(({ ts }) => dayOf(ts)),
      expected === 'import'
        ? [dayOf(IMPORTED_AT), dayOf(IMPORTED_AT)]
        : expected
    );
  },
  segments({ points }, expected: number) {
    assert.equal(
      new Set(points.map(({ segmentId }) => segmentId)).size,
      expected
    );
  },
  regionNames({ regions }, expected: string[]) {
    const names = regions.map(({ name }) => name);
    for (const name of expected)
      assert(names.includes(name), `no ${name} among ${names.join(', ')}`);
  },
  notRegionNames({ regions }, wrong: string[]) {
    for (const { name } of regions)
      assert(!wrong.includes(name), `a region is called ${name}`);
  },
  stayFogged: assertFogged,
  clearAt(trace, places: LatLon[]) {
    for (const place of places) assertClear(trace, place);
  },
};

export const reported: Suite = (folder) =>
  readJson<{ file: string; about: string }[]>(
    `${folder}/reported/expected.json`
  ).map(({ file, about: _, ...answers }) => ({
    name: `reported/${file}`,
    async run() {
      const trace = await traceFile(`${folder}/reported/${file}`, IMPORTED_AT);
      for (const [kind, expected] of Object.entries(answers))
        CHECKS[kind]?.(trace, expected as never);
      const unchecked = Object.keys(answers).filter((kind) => !CHECKS[kind]);
      if (unchecked.length > 0) return `no check for ${unchecked.join(', ')}`;
    },
  }));
