// Usage: node tools/run.mjs [NODE_FLAG...] ENTRY.ts [ARGUMENT...]
// Bundles first, because TypeScript loaders need WebAssembly and --jitless has none.
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildSync } from 'esbuild';

const words = process.argv.slice(2);
const entryIndex = words.findIndex((word) => !word.startsWith('--'));
const bundle = resolve(`.cache/tools/${process.pid}.cjs`);

buildSync({
  entryPoints: [words[entryIndex]],
  outfile: bundle,
  bundle: true,
  platform: 'node',
  packages: 'external',
  logLevel: 'error',
});
const { status } = spawnSync(process.execPath, words.with(entryIndex, bundle), {
  stdio: 'inherit',
});
rmSync(bundle);
process.exit(status ?? 1);
