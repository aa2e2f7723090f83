const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// Expo watches the workspaces, which leaves out the app's own source in the repository root.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

module.exports = config;
