const { transformSync } = require('esbuild');

// Logic tests need no React Native preset, and start much sooner without Babel.
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
      sourcefile: path,
    }),
};
