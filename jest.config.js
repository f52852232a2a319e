const { readdirSync } = require("node:fs");
const { parse } = require("node:path");

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

/** Their tests need no phone, and run once. */
const PURE_FOLDERS = ["lib/services", "lib/db/backup", "data", "scripts"].map((folder) => `<rootDir>/${folder}/`);

/** `test-support/native/sqlite.ts` stands in for `expo-sqlite`, and so on for each file there. */
const standIns = readdirSync(`${__dirname}/test-support/native`).map((file) => parse(file).name);

/** Screens, hooks, storage and device adapters run once as each phone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/__tests__/**/*.test.{ts,tsx}"],
  testPathIgnorePatterns: ["/node_modules/", ...PURE_FOLDERS],
  setupFilesAfterEnv: ["<rootDir>/test-support/phone-setup.ts"],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The stock mock does not encrypt. The web module does, with Node's WebCrypto.
    "^\\./ExpoCryptoAES$": "./ExpoCryptoAES.web",
    [`^expo-(${standIns.join("|")})$`]: "<rootDir>/test-support/native/$1.ts",
  },
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: ["node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|standard-navigation|uuid)"],
});

module.exports = {
  // With a cold cache, a file's first screen test also compiles the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: "engine",
      testMatch: PURE_FOLDERS.map((folder) => `${folder}**/__tests__/**/*.test.ts`),
      transformIgnorePatterns: ["node_modules/(?!text-readability|syllable)"],
    },
    phone("ios"),
    phone("android"),
  ],
};
