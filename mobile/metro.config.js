const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// SQLite and the QR decoder are WebAssembly in the web build.
config.resolver.assetExts.push("wasm");

module.exports = config;
