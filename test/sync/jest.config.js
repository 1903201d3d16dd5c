module.exports = {
  rootDir: "../..",
  testEnvironment: "node",
  testMatch: ["<rootDir>/test/sync/*.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: ["node_modules/(?!@noble/hashes)"],
  globalSetup: "<rootDir>/test/sync/global-setup.ts",
  testTimeout: 300_000,
};
