const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]bench[\\/]node_modules[\\/]/];
// The web bundle inlines these settings, and Metro's cache does not know that.
config.cacheVersion += [process.env.GOOGLE_MAPS_KEY, process.env.GOOGLE_TILES_URL, process.env.BACKEND_URL].join("");

// rem stays a run-time value, so that src/theme/scale.js can enlarge every class on tablets.
module.exports = withNativeWind(config, {
  input: "./src/theme/global.css",
  inlineRem: false,
  disableTypeScriptGeneration: true,
});
