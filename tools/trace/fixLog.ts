import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { Fix } from '@/shared/location/locationSource';

const EVENTS = ['start', 'pause', 'resume', 'finish', 'restart'] as const;
const REQUIRED_COLUMNS = ['ts', 'lat', 'lon', 'accuracyM'];
const COLUMNS = [...REQUIRED_COLUMNS, 'speedMps', 'event'];

export interface LogEvent {
  ts: number;
  event: (typeof EVENTS)[number];
}

export type LogRow = Fix | LogEvent;

const number = z
  .string()
  .regex(
    /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i,
    'must be a number with a decimal point'
  )
  .transform(Number);
const optionalNumber = z.preprocess((text) => text || null, number.nullable());
// Spreadsheets round long numbers to exponents, which would merge the times.
const ts = z
  .string()
  .regex(/^\d{1,15}(\.\d+)?$/, 'must be epoch milliseconds')
  .transform((text) => Math.floor(Number(text)));

const eventRow = z.object({
  ts,
  event: z
    .string()
    .toLowerCase()
    .pipe(z.enum(EVENTS, `must be one of ${EVENTS.join(', ')}`)),
});
const fixRow = z.object({
  ts,
  lat: number,
  lon: number,
  accuracyM: optionalNumber,
  speedMps: optionalNumber,
});

export function parseFixLog(bytes: Buffer): LogRow[] {
  const records = parse<
    { record: Record<string, string>; info: { lines: number } },
    Record<string, string>
  >(bytes, {
    bom: true,
    info: true,
    trim: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    relax_column_count_less: true,
    columns: readHeader,
  });
  if (records.length === 0) throw new Error('The log has no rows');
  // Read as milliseconds, these would give a trip in 1970 that is over in a blink.
  const [{ record: first, info }] = records;
  if (/^\d{10}(\.|$)/.test(first.ts))
    throw new Error(
      `Line ${info.lines}: ts "${first.ts}" is in seconds. Multiply the column by 1000`
    );

  return records.map(({ record, info }) => {
    const { data, error } = (record.event ? eventRow : fixRow).safeParse({
      lat: '',
      lon: '',
      ...record,
    });
    if (data) return data;
    const [{ path, message }] = error.issues;
    const column = String(path[0]);
    throw new Error(
      `Line ${info.lines}: ${column} ${message}, not "${record[column] ?? ''}"`
    );
  });
}

function readHeader(names: string[]): string[] {
  const columns = names.map(
    (name) =>
      COLUMNS.find((known) => known.toLowerCase() === name.toLowerCase()) ??
      name
  );
  const missing = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missing.length > 0)
    throw new Error(
      `Not a fix log: its first line has no ${missing.join(', ')} column`
    );
  const repeated = COLUMNS.find(
    (name) => columns.indexOf(name) !== columns.lastIndexOf(name)
  );
  if (repeated) throw new Error(`The first line names ${repeated} twice`);
  return columns;
}
