import babelJest from 'babel-jest';

const createTransformer = ({ platform }) => {
  const transformer = babelJest.createTransformer({
    babelrc: false,
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: ['babel-preset-expo'],
    // A library's module loads on first use, so the parts that the app never uses cost nothing.
    overrides: [
      { include: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
    ],
  });
  return {
    ...transformer,
    // `configString` differs between projects, although the output depends only on Babel's options.
    getCacheKey: (sourceText, sourcePath, options) =>
      transformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' }),
  };
};

export default { createTransformer };
