const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

const PURE_TESTS = "<rootDir>/{lib/services,data,scripts}/**/__tests__/**/*.test.ts";

/** Screens, hooks, storage and device adapters run once as each phone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/__tests__/**/*.test.{ts,tsx}", `!${PURE_TESTS}`],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The stock mock does not encrypt. The web module does, with Node's WebCrypto.
    "^\\./ExpoCryptoAES$": "./ExpoCryptoAES.web",
    "^expo-(sqlite|secure-store)$": "<rootDir>/test-support/native/$1.ts",
  },
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: ["node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|standard-navigation|uuid)"],
});

module.exports = {
  testTimeout: 120_000,
  projects: [{ ...shared, displayName: "engine", testMatch: [PURE_TESTS] }, phone("ios"), phone("android")],
};
