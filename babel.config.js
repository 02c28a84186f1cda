const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');

const LUCIDE = 'lucide-react-native';

/** Metro keeps all that an index exports, so import each icon from its own file. */
function importIconsSingly({ types }) {
  const indexPath = resolve(require.resolve(LUCIDE), `../../esm/${LUCIDE}.mjs`);
  const exportLines = readFileSync(indexPath, 'utf8').matchAll(
    /^export \{ (.+) \} from '\.\/(icons\/.+)\.mjs';$/gm
  );
  const fileOfIcon = new Map(
    [...exportLines].flatMap(([, names, file]) =>
      names.split(', ').map((name) => [name.replace('default as ', ''), file])
    )
  );

  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (source.value !== LUCIDE) return;
        const files = specifiers.map((it) => fileOfIcon.get(it.imported?.name));
        if (!files.every(Boolean)) return;
        path.replaceWithMultiple(
          specifiers.map(({ local }, index) =>
            types.importDeclaration(
              [types.importDefaultSpecifier(local)],
              types.stringLiteral(`${LUCIDE}/${files[index]}`)
            )
          )
        );
      },
    },
  };
}

module.exports = (api) => ({
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
    'nativewind/babel',
  ],
  plugins: api.env('test') ? [] : [importIconsSingly],
});
