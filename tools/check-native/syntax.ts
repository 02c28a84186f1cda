import assert from 'node:assert/strict';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { filesUnder, readText } from './files';
import { patchedPaths } from './patches';

const EXTENSIONS = { swift: '.swift', kotlin: '.kt' };

registerDynamicLanguage({ swift, kotlin });

function brokenNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // The parser repairs a missing bracket by making one up, with no width.
  const isMadeUp = start.index === end.index && !node.isNamed();
  return node.kind() === 'ERROR' || isMadeUp
    ? [node]
    : node.children().flatMap(brokenNodes);
}

export function syntaxErrorLines(language: string, source: string): number[] {
  return brokenNodes(parse(language, source).root()).map(
    (node) => node.range().start.line + 1
  );
}

/** Types are not checked: that takes the platforms' own compilers. */
export function checkSyntax(): void {
  for (const [language, extension] of Object.entries(EXTENSIONS)) {
    const paths = [
      ...filesUnder('modules', extension),
      ...patchedPaths().filter((path) => path.endsWith(extension)),
    ];
    assert(paths.length > 0, `No ${extension} file was found.`);
    const places = paths.flatMap((path) =>
      syntaxErrorLines(language, readText(path)).map(
        (line) => `${path}:${line}`
      )
    );
    assert(places.length === 0, `Syntax errors at ${places.join(', ')}`);
  }
}
