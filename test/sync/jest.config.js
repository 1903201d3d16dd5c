module.exports = {
  ...require("../jest.shared.config"),
  rootDir: "../..",
  testMatch: ["<rootDir>/test/sync/*.test.ts"],
  globalSetup: "<rootDir>/test/sync/global-setup.ts",
  testTimeout: 300_000,
};
