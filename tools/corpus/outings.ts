import assert from 'node:assert/strict';

import { movingMs, stopsOf } from '@/entities/trip/lib/timeline';
import { haversineM } from '@/shared/geo/sphere';
import { MINUTE_MS } from '@/shared/time/clock';
import { traceFile } from '@tools/trace/traceFile';

import { mean, percent, readJson, type Check, type Suite } from './suite';

const LONG_STOP_MS = 30 * MINUTE_MS;
/** The labels are good to a few minutes at each end. */
const LEAST_COVERED_SHARE = 0.8;
const MAX_MEAN_ERROR = 0.12;
const MAX_DRIFT_M = 200;
const NEVER_STOPPING = ['real-traffic-jam', 'real-slow-switchbacks'];

interface Span {
  fromTs: number;
  toTs: number;
}

type Outing = Span & { file: string; stops: Span[] };

const lengthMs = ({ fromTs, toTs }: Span) => toTs - fromTs;
const sharedMs = (a: Span, b: Span) =>
  Math.min(a.toTs, b.toTs) - Math.max(a.fromTs, b.fromTs);

async function checkOutings(folder: string): Promise<string> {
  const errors: number[] = [];
  let longCount = 0;
  for (const outing of readJson<Outing[]>(`${folder}/expected.json`)) {
    const { timeline } = (await traceFile(`${folder}/${outing.file}`)).trips[0];
    for (const stop of outing.stops) {
      if (lengthMs(stop) < LONG_STOP_MS) continue;
      const found = stopsOf(timeline).filter(
        (ours) => sharedMs(ours, stop) > 0
      );
      assert(
        found.length === 1 &&
          sharedMs(found[0], stop) >= LEAST_COVERED_SHARE * lengthMs(stop),
        `${outing.file}: ${JSON.stringify(stop)} is found as ${JSON.stringify(found)}`
      );
      longCount += 1;
    }
    const labelledMs = outing.stops.reduce(
      (restMs, stop) => restMs - lengthMs(stop),
      lengthMs(outing)
    );
    errors.push(Math.abs(movingMs(timeline) / labelledMs - 1));
  }
  const figures = `${longCount} long stops found whole; moving time is off by ${percent(mean(errors))} on average and ${percent(Math.max(...errors))} at most`;
  assert(mean(errors) <= MAX_MEAN_ERROR, figures);
  return figures;
}

async function checkDriftInStops(folder: string): Promise<string> {
  let driftM = 0;
  for (const { file, stops } of readJson<Outing[]>(`${folder}/expected.json`)) {
    const { points } = await traceFile(`${folder}/${file}`);
    for (const { fromTs, toTs } of stops) {
      const inside = points.filter(
        ({ accepted, ts }) =>
          accepted && ts >= fromTs + MINUTE_MS && ts <= toTs - MINUTE_MS
      );
      for (let at = 1; at < inside.length; at++)
        driftM += haversineM(inside[at - 1], inside[at]);
    }
  }
  const figure = `${Math.round(driftM)} m in all`;
  assert(driftM <= MAX_DRIFT_M, figure);
  return figure;
}

export const outings: Suite = (folder) => [
  {
    name: 'outings: distance inside stops',
    run: () => checkDriftInStops(`${folder}/outings`),
  },
  {
    name: 'outings: stops and moving time',
    run: () => checkOutings(`${folder}/outings`),
  },
  ...NEVER_STOPPING.map((name): Check => ({
    name: `outings: ${name} has no stop`,
    async run() {
      const { trips } = await traceFile(`${folder}/drift/${name}.csv`);
      assert.deepEqual(stopsOf(trips[0].timeline), []);
    },
  })),
];
