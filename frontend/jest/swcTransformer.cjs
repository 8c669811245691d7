const { transformSync } = require('@swc/core');

/** SWC compiles many times faster than Babel, whose cold cache would dominate the test run. */
module.exports = {
  process(source, filename) {
    const parser = /\.tsx?$/.test(filename)
      ? { syntax: 'typescript', tsx: filename.endsWith('.tsx') }
      : { syntax: 'ecmascript', jsx: true };
    return transformSync(source, {
      filename,
      swcrc: false,
      sourceMaps: true,
      inputSourceMap: false,
      module: { type: 'commonjs' },
      jsc: {
        target: 'es2022',
        parser,
        transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
      },
    });
  },
};
