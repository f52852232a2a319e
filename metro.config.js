const { join } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { ALL_ICONS, USED_ICONS, writeUsedIcons } = require("./scripts/subset-icons");

// Without this, expo-router adds a 976 kB icon font to Android for native tabs, which the app does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

// `name.metro.ts` replaces `name.ts` in the app's bundles, while scripts and tests keep the plain file.
config.resolver.sourceExts.unshift("metro.ts");

// The test store takes the real one's place only in development and in exports for the browser tests. Choosing by
// resolution keeps it out of every other bundle: Metro caches transformed files between exports, but not this choice.
const REAL_STORE = join(__dirname, "lib/device/billing/store.ts");
const TEST_STORE = join(__dirname, "lib/device/billing/test-store.ts");

config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  const usesTestStore = context.dev || process.env.EXPO_PUBLIC_TEST_STORE === "1";
  if (usesTestStore && resolved.filePath === REAL_STORE) return { ...resolved, filePath: TEST_STORE };
  // Development keeps the whole icon font, so that a new icon shows without a restart.
  if (!context.dev && resolved.filePaths?.[0] === ALL_ICONS) return { ...resolved, filePaths: [USED_ICONS] };
  return resolved;
};

module.exports = writeUsedIcons().then(() => config);
