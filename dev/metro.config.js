const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// src/ and node_modules/ are outside this project's root.
config.watchFolders = [path.dirname(__dirname)];

// A page load then evaluates only the modules that its screen uses.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
