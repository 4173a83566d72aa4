export default {
  name: "Map Explorer",
  slug: "map-explorer",
  version: "1.0.0",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "light",
  ios: { bundleIdentifier: "app.mapexplorer", supportsTablet: true },
  android: { package: "app.mapexplorer" },
  web: { output: "single" },
  extra: { backendUrl: process.env.BACKEND_URL ?? "", googleMapsKey: process.env.GOOGLE_MAPS_KEY ?? "" },
};
