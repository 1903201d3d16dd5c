const sharedConfig = require("./test/jest.shared.config");

// Due dates, streaks and greetings depend on the local time, so the fake clock starts on one Wednesday morning.
process.env.TZ = "Europe/Madrid";
const fakeTimers = { now: Date.parse("2026-06-03T09:00+02:00") };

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
      fakeTimers: { ...fakeTimers, enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask"] },
    },
    {
      ...sharedConfig,
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["**/*.test.ts?(x)"],
      testPathIgnorePatterns: ["/node_modules/", `<rootDir>/(?!${decodingTestPath})(lib|locales|test)/`],
      transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join("|")})`],
      setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
      fakeTimers,
    },
  ],
  // With a cold cache, the first test of a file also transforms the components that React Native loads lazily.
  testTimeout: 120_000,
};
