const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The address is compiled into the bundle, so a wrong one could only be fixed by another release.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
if (process.env.NODE_ENV === "production" && !apiUrl.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}", but a release bundle requires an https:// address`);
}

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
