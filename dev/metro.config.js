const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This directory is the project root, while src/ and node_modules/ are one level up.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
