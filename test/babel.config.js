module.exports = {
  presets: [
    [
      "babel-preset-expo",
      {
        // Tests mock Reanimated and compile no CSS, so they omit the slow worklets and NativeWind plugins.
        reanimated: false,
      },
    ],
  ],
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
