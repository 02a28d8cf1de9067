const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { addPrintMiddleware } = require('./print-middleware');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintMiddleware;

module.exports = config;
