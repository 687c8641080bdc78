const appConfig = require("../app.config");

// Config plugins shape only the native build, which is made from the root config.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  icon: "../assets/icon.png",
  android: { package: appConfig.android.package },
  ios: { bundleIdentifier: appConfig.ios.bundleIdentifier },
  plugins: [],
  web: { bundler: "metro", output: "single" },
};
