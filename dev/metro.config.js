const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const rootDirectory = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
// A file that Playwright writes would otherwise trigger Fast Refresh during a test.
config.resolver.blockList = [config.resolver.blockList, /\/(screenshots|test-results)(\/|$)/].flat();
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, "global.css"),
  configPath: path.join(rootDirectory, "tailwind.config.ts"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
