import { checkBundles } from './bundles';
import {
  checkApplePatchesAreCompiled,
  checkPatchesAreApplied,
  patchedPaths,
} from './patches';
import { checkPrebuild } from './prebuild';
import { checkSyntax } from './syntax';

const CHECKS: Record<string, () => void | Promise<void>> = {
  'Swift and Kotlin syntax': checkSyntax,
  'Patches to libraries': checkPatchesAreApplied,
  'Patched iOS source is compiled': () =>
    checkApplePatchesAreCompiled(patchedPaths()),
  'Hermes bundles for iOS and Android': checkBundles,
  'Native projects without the lock-screen timer': () => checkPrebuild(false),
  // Last, so that ios/ and android/ are left as a default build has them.
  'Native projects with the lock-screen timer': () => checkPrebuild(true),
};

async function main(): Promise<void> {
  for (const [title, check] of Object.entries(CHECKS)) {
    try {
      await check();
      console.log(`ok    ${title}`);
    } catch (error) {
      console.error(`FAIL  ${title}\n${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void main();
