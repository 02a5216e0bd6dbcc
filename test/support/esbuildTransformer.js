// A Jest transformer for code that needs no Babel plugin. Its options are passed to esbuild.
const { transformSync } = require('esbuild');
const path = require('node:path');

const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (sourceText, sourcePath, { transformerConfig }) =>
    transformSync(sourceText, {
      loader: LOADERS[path.extname(sourcePath)],
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      // In an .mjs file, esbuild would bind a default import to the whole of `module.exports`.
      sourcefile: sourcePath.replace(/\.mjs$/, '.js'),
      sourcemap: true,
      ...transformerConfig,
    }),
};
