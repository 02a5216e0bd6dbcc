const config = require('../scripts/createMetroConfig').createMetroConfig(__dirname);

/** React, as in Metro's default, then the packages that would otherwise be bundled twice, as ES and CommonJS modules. */
const NON_INLINED_REQUIRES = ['react', 'react/jsx-runtime', 'react-native', '@sentry/core', 'immer'];

// Evaluates each module on first use, so that Home and the first export skip the code they never call.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: NON_INLINED_REQUIRES,
  },
});

// Terser's compression passes take a third of the build's time, and save 3% after gzip.
config.transformer.minifierConfig.compress = false;

module.exports = config;
