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

module.exports = withNativeWind(withApiUrlCheck(config), { input: './global.css', inlineRem: 16 });
