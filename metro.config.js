const path = require('node:path');
const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const withApiUrlCheck = require('./plugins/with-api-url-check');

const IGNORED_DIRECTORIES = ['server', 'dist', 'dev/.state', 'test-results', 'playwright-report'];

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  ...[config.resolver.blockList ?? []].flat(),
  ...IGNORED_DIRECTORIES.map((directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`)),
];

// The browser's QR decoder.
config.resolver.assetExts.push('wasm');

// A module is evaluated when one of its exports is first used, so a start skips what the first screen does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(withApiUrlCheck(config), { input: './global.css', inlineRem: 16 });
