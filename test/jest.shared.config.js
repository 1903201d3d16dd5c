const babelOptions = {
  configFile: require.resolve("./babel.config"),
  caller: { name: "metro", bundler: "jest", platform: "ios", engine: "hermes" },
};

module.exports = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: { "\\.[jt]sx?$": ["babel-jest", babelOptions] },
  transformIgnorePatterns: ["node_modules/(?!@noble/hashes)"],
  // Reading a global is slow in Jest's sandbox, and Drizzle and React read these in their inner loops.
  sandboxInjectedGlobals: ["Array", "Math", "Object"],
};
