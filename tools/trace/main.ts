import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describeFigures } from '@/entities/trip/lib/figureText';
import { movingMs, stopsOf } from '@/entities/trip/lib/timeline';
import { durationMs } from '@/entities/trip/lib/trip';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { formatUtcOffset } from '@/shared/format/dates';

import { gpxOfFile } from './gpxOfFile';
import type { Trace, TracedTrip } from './readTrace';
import { traceFile } from './traceFile';

const USAGE = 'Usage: pnpm trace [--json | --gpx] FILE...';

const FORMATS = { units: 'metric', locale: 'en-GB' } as const;

function figuresOf(trip: TracedTrip) {
  return {
    startTs: trip.startTs,
    endTs: trip.endTs,
    pausedMs: trip.pausedMs,
    durationMs: durationMs(trip),
    distanceM: trip.distanceM,
    movingMs: movingMs(trip.timeline),
    stops: stopsOf(trip.timeline).map(({ fromTs, toTs }) => ({ fromTs, toTs })),
  };
}

function asJson(file: string, { trip, trips, ...rest }: Trace): string {
  const cards = trip
    ? { trip: figuresOf(trip) }
    : {
        trips: trips.map((each) => ({ title: each.title, ...figuresOf(each) })),
      };
  return JSON.stringify({ file, ...cards, ...rest });
}

function cardLines(trip: TracedTrip): (string | null)[] {
  const text = describeTrip(trip, FORMATS);
  const { speed, split, caveat } = describeFigures(
    trip,
    trip.timeline,
    FORMATS
  );
  return [
    text.title,
    `${text.dates}, ${text.startTime} to ${text.endTime} ${formatUtcOffset(trip.startUtcOffsetMin)}`,
    `${text.distance} · ${text.duration} · ${speed}`,
    split && `${split.moving} moving, ${split.stopped} stopped`,
    caveat,
  ];
}

function asCard(
  file: string,
  { trips, points, cells, regions, problems = [] }: Trace
): string {
  const acceptedCount = points.filter(({ accepted }) => accepted).length;
  const lines = [
    ...trips.flatMap(cardLines),
    `${acceptedCount} points accepted, ${points.length - acceptedCount} rejected, ${cells.length} cells cleared`,
    regions.map(({ name }) => name).join(', '),
    ...problems.map(
      ({ name, title, detail }) => `${name}: ${title}. ${detail}`
    ),
  ];
  return [file, ...lines.filter(Boolean)].join('\n  ');
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' }, gpx: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('Name at least one file.');
  if (values.gpx && (values.json || files.length > 1))
    throw new Error('--gpx takes one file, and no other option.');
  for (const file of files) {
    try {
      const path = resolve(process.env.INIT_CWD ?? '.', file);
      if (values.gpx) process.stdout.write(await gpxOfFile(path));
      else
        console.log(
          (values.json ? asJson : asCard)(file, await traceFile(path))
        );
    } catch (cause) {
      const { message: error, detail } = cause as Error & { detail?: string };
      if (values.json) console.log(JSON.stringify({ file, error, detail }));
      else console.error(`${file}: ${error}${detail ? `. ${detail}` : ''}`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
