const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = withUniwindConfig(config, { cssEntryFile: "../globals.css", dtsFile: "../uniwind-types.d.ts" });
