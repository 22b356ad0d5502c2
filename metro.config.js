const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite's browser engine, and our own data files, which are fetched when needed.
config.resolver.assetExts.push('wasm', 'pack');

// A module runs when it is first used, so the Keyboard does not wait for the rest of the app.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
