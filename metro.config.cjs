const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const settings = require("./scripts/lib/inlinedSettings.cjs");

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]bench[\\/]node_modules[\\/]/];
config.cacheVersion += settings.join("");

// rem stays a run-time value, so that src/theme/scale.js can enlarge every class on tablets.
module.exports = withNativeWind(config, {
  input: "./src/theme/global.css",
  inlineRem: false,
  disableTypeScriptGeneration: true,
});
