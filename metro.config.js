const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

// `name.metro.ts` replaces `name.ts` in the app's bundles, while scripts and tests keep the plain file.
config.resolver.sourceExts.unshift("metro.ts");

module.exports = config;
