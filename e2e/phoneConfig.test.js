// What the config plugins write into the native projects, read without generating them.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import { ROOT } from "../scripts/lib/run.js";

async function nativeConfig(settings) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", APP_VARIANT: "", ...settings };
  const command = ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"];
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: ROOT, env });
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  return {
    extra,
    gradle: android.gradleProperties,
    manifest: android.manifest.manifest,
    strings: android.strings.resources.string,
    plist: ios.infoPlist,
  };
}

const release = await nativeConfig({ GOOGLE_MAPS_KEY: "sample-key", BACKEND_URL: "https://maps.example" });
const [application] = release.manifest.application;

test("the key and the backend's address reach both platforms", () => {
  const key = application["meta-data"].find(({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY");
  assert.equal(key.$["android:value"], "sample-key");
  assert.equal(release.plist.GMSApiKey, "sample-key");
  assert.equal(release.extra.googleMapsKey, "sample-key");
  assert.equal(release.extra.backendUrl, "https://maps.example");
});

test("the app asks for location while in use and for motion, and nothing else", () => {
  const granted = release.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(granted.sort(), ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "INTERNET", "VIBRATE"]);
  // The development launcher adds the local network's, and takes it out of release builds itself.
  const prompts = Object.keys(release.plist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
  assert.deepEqual(prompts.sort(), ["NSLocationWhenInUseUsageDescription", "NSMotionUsageDescription"]);
});

test("iOS has a scene manifest, without which a build by Xcode 27 crashes at launch", () => {
  const [scene] = release.plist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
});

test("records have room on Android, and stay out of its cloud backup", () => {
  assert.equal(release.gradle.find(({ key }) => key === "AsyncStorage_db_size_in_MB").value, "256");
  assert.equal(application.$["android:allowBackup"], "false");
});

test("the system's bars and dialogs stay light in dark mode, as the app does", () => {
  assert.equal(release.plist.UIUserInterfaceStyle, "Light");
  assert.equal(release.strings.find(({ $ }) => $.name === "expo_system_ui_user_interface_style")._, "light");
});

test("a release takes https only, and a development build may reach a backend on the local network", async () => {
  assert.deepEqual(release.plist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.notEqual(application.$["android:usesCleartextTraffic"], "true");

  const BACKEND_URL = "http://my-computer.local:8080";
  await assert.rejects(nativeConfig({ BACKEND_URL }), /must start with https/);
  const development = await nativeConfig({ BACKEND_URL, APP_VARIANT: "development" });
  assert.equal(development.plist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});
