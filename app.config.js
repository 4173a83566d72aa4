// The build's settings come from the environment; docs/phone-builds.md lists them.
import fs from "node:fs";
import path from "node:path";
import { COLORS } from "./src/theme/tokens.js";
import { LANGUAGES } from "./src/utils/languages.js";

const BACKEND_URL = process.env.BACKEND_URL ?? "";
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_KEY ?? "";
const GOOGLE_TILES_URL = process.env.GOOGLE_TILES_URL ?? "";
const PRIVACY_URL = process.env.PRIVACY_URL ?? "";
const TERMS_URL = process.env.TERMS_URL ?? "";
const isDevelopment = process.env.APP_VARIANT === "development";

// Requests hold the user's position, so outside development they never cross a network in the clear.
const SAFE_ADDRESS = /^(https:\/\/.|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/;
if (BACKEND_URL && !(isDevelopment ? /^https?:\/\/./ : SAFE_ADDRESS).test(BACKEND_URL)) {
  throw new Error(
    `BACKEND_URL is "${BACKEND_URL}". It must start with https://, or http:// with APP_VARIANT=development.`,
  );
}

for (const [name, address] of Object.entries({ PRIVACY_URL, TERMS_URL })) {
  if (address && !/^https:\/\/./.test(address))
    throw new Error(`${name} is "${address}". It must start with https://.`);
}

/** The reasons that iOS shows in its permission prompts. Android words its own. */
function promptsIn(language, projectRoot) {
  const strings = JSON.parse(fs.readFileSync(path.join(projectRoot, "src/locales", `${language}.json`), "utf8"));
  const { location, motion } = strings.common.permissions;
  return { NSLocationWhenInUseUsageDescription: location, NSMotionUsageDescription: motion };
}

// Libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  "ACTIVITY_RECOGNITION",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
].map((name) => `android.permission.${name}`);

// A shared camera's link is on the backend's host, which vouches for the app.
const linkHost = BACKEND_URL.startsWith("https://") && new URL(BACKEND_URL).hostname;
const CAMERA_LINKS = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: [{ scheme: "https", host: linkHost, pathPrefix: "/camera/" }],
};

const icon = (name) => `./generated/icons/${name}.png`;

export default ({ projectRoot }) => ({
  name: "Map Explorer",
  slug: "map-explorer",
  scheme: "mapexplorer",
  version: "1.0.0",
  platforms: ["ios", "android", "web"],
  // The webcam player lifts this lock while it is open.
  orientation: "portrait",
  // On Android this takes expo-system-ui.
  userInterfaceStyle: "light",
  icon: icon("app"),
  locales: Object.fromEntries(
    Object.keys(LANGUAGES).map((language) => [language, { ios: promptsIn(language, projectRoot) }]),
  ),
  ios: {
    bundleIdentifier: "app.mapexplorer",
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      ...promptsIn("en", projectRoot),
      CFBundleLocalizations: Object.keys(LANGUAGES),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: "app.mapexplorer",
    // Personal records stay on the device, out of Google's cloud backup too.
    allowBackup: false,
    intentFilters: linkHost ? [CAMERA_LINKS] : [],
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      backgroundImage: icon("background"),
      foregroundImage: icon("foreground"),
      monochromeImage: icon("monochrome"),
    },
  },
  web: { output: "single" },
  plugins: [
    // Built with Xcode 27, an app with no scene manifest crashes at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["react-native-maps", { iosGoogleMapsApiKey: GOOGLE_MAPS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    // No language here runs right to left, and a mirrored layout would part the handles from their touch areas.
    ["expo-localization", { supportsRTL: false }],
    ["expo-splash-screen", { image: icon("splash"), imageWidth: 120, backgroundColor: COLORS.page }],
    ["./plugins/withStorageSize.cjs", { megabytes: 256 }],
  ],
  extra: {
    backendUrl: BACKEND_URL,
    googleMapsKey: GOOGLE_MAPS_KEY,
    googleTilesUrl: GOOGLE_TILES_URL,
    privacyUrl: PRIVACY_URL,
    termsUrl: TERMS_URL,
  },
});
