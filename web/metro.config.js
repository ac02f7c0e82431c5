const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// src/ and node_modules/ are outside this project's root.
config.watchFolders = [path.dirname(__dirname)];
// The barcode decoder is served from this origin.
config.resolver.assetExts.push('wasm');

module.exports = config;
