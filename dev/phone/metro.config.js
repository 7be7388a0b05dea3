const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');

// A debug build requests `index.bundle`, which with this project root is the entry point in this directory.
module.exports = mergeConfig(require('../../metro.config'), {projectRoot: __dirname, watchFolders: [path.join(__dirname, '../..')]});
