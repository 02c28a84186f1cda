import { resolve } from 'node:path';

import { cases, drift } from './cases';
import { gpxExports } from './gpxExports';
import { media } from './media';
import { outings } from './outings';
import { places } from './places';
import { released } from './released';
import { releasedImports } from './releasedImports';
import { reported } from './reported';
import { resting } from './resting';
import type { Suite } from './suite';
import { tracks } from './tracks';
import { trips } from './trips';

const SUITES: Suite[] = [
  cases,
  drift,
  trips,
  outings,
  places,
  tracks,
  reported,
  media,
  released,
  gpxExports,
  releasedImports,
  resting,
];

async function main(): Promise<void> {
  const [given, only = ''] = process.argv.slice(2);
  if (!given) throw new Error('Usage: pnpm test:corpus FOLDER [NAME_PREFIX]');
  const folder = resolve(process.env.INIT_CWD ?? '.', given);
  const checks = SUITES.flatMap((suite) => suite(folder)).filter(({ name }) =>
    name.startsWith(only)
  );
  let failedCount = 0;
  for (const { name, run } of checks) {
    try {
      const figure = await run();
      if (figure) console.log(`${name}: ${figure}`);
    } catch (error) {
      failedCount += 1;
      console.error(`FAILED ${name}: ${(error as Error).message}`);
    }
  }
  console.log(
    `corpus: ${checks.length - failedCount} passed, ${failedCount} failed`
  );
  if (failedCount > 0) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
