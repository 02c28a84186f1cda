import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Fix } from '@/shared/location/locationSource';
import { SECOND_MS } from '@/shared/time/clock';
import {
  measureResting,
  restingPercents,
} from '@tools/support/phone/pocketRun';
import { parseFixLog } from '@tools/trace/fixLog';

import { readJson, type Suite } from './suite';

const MIN_CELLS_KEPT_PERCENT = 97;
const FILL_EVERY_MS = 15 * SECOND_MS;
/** Too poor to clear fog, so that filling adds nothing to either run. */
const FILL_ACCURACY_M = 65;

interface Outing {
  file: string;
  stops: { fromTs: number; toTs: number }[];
}

/** The logs fall silent indoors, where a phone still hears Wi-Fi. So in a labelled stop, the last place is repeated. */
function fillStops(log: Fix[], stops: Outing['stops']): Fix[] {
  return log.flatMap((fix, index) => {
    const untilTs = log[index + 1]?.ts ?? fix.ts;
    const filled = [fix];
    for (let ts = fix.ts + FILL_EVERY_MS; ts < untilTs; ts += FILL_EVERY_MS)
      if (stops.some(({ fromTs, toTs }) => ts >= fromTs && ts <= toTs))
        filled.push({ ...fix, ts, accuracyM: FILL_ACCURACY_M });
    return filled;
  });
}

/** What resting the GPS would have cost on real days, played through the simulated phone. */
export const resting: Suite = (corpusFolder) => [
  {
    name: 'resting',
    async run() {
      const folder = join(corpusFolder, 'outings');
      const costs = [];
      for (const { file, stops } of readJson<Outing[]>(
        join(folder, 'expected.json')
      )) {
        const log = parseFixLog(readFileSync(join(folder, file)))
          .filter((row): row is Fix => !('event' in row))
          .sort((a, b) => a.ts - b.ts);
        costs.push(
          await measureResting(fillStops(log, stops), costs.length + 1)
        );
      }
      const { gpsOn, cellsKept } = restingPercents(costs);
      const figure = `GPS on ${gpsOn.toFixed(1)}% of the time, ${cellsKept.toFixed(1)}% of cells kept`;
      assert(cellsKept >= MIN_CELLS_KEPT_PERCENT, figure);
      return figure;
    },
  },
];
