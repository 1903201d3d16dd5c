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

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join("|")})`,
    "node_modules/react-native-(reanimated|worklets)/plugin/",
    "node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/(sync|bench)/"],
  testTimeout: 60_000,
};
