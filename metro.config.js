const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite's browser engine, and our own data files, which are fetched when needed.
config.resolver.assetExts.push('wasm', 'pack');

// A module runs when it is first used, so the Keyboard does not wait for the rest of the app.
// For browsers, Babel rewrites the imports.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
});

module.exports = config;
