const sharedConfig = require("./test/jest.shared.config");

const untranspiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@noble/hashes",
  "@react-navigation",
  "@shopify/flash-list",
  "nativewind",
  "standard-navigation",
];

// This test of lib/ needs the TextDecoder that Expo's runtime installs.
const decodingTestPath = "lib/import/read-import-file.test.ts";

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["<rootDir>/{lib,locales}/**/*.test.ts"],
      testPathIgnorePatterns: [decodingTestPath],
    },
    {
      ...sharedConfig,
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["**/*.test.ts?(x)"],
      testPathIgnorePatterns: ["/node_modules/", `<rootDir>/(?!${decodingTestPath})(lib|locales|test)/`],
      transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join("|")})`],
      setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    },
  ],
  // With a cold cache, the first test of a file also transforms the components that React Native loads lazily.
  testTimeout: 120_000,
};
