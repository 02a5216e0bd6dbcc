const config = require('../scripts/createMetroConfig').createMetroConfig(__dirname);

// Evaluates each module on first use, so that Home and the first export skip the code they never call.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
