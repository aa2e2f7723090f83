const { transformSync } = require('esbuild');

/** Jest transformer that strips TypeScript syntax. Unlike babel-jest, it does not hoist jest.mock. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      sourcefile: filePath,
      sourcemap: 'inline',
    });
  },
};
