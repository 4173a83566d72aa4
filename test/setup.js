import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { resetLocation } from "expo-location";
import { createLocalBackend } from "../src/services/backend/local";
import { runDue } from "./betweenSteps";

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native/Libraries/Modal/Modal", () => require("./oneModal"));
jest.mock("expo-crypto", () => ({
  getRandomBytes: (size) => new Uint8Array(require("node:crypto").randomBytes(size)),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageTag: "en-IE", regionCode: "IE" }]) }));

configure({ asyncUtilTimeout: 10_000 });

// The tab bar, the lists and react-query set state from timers of their own, which fall due between a test's steps.
const startTimer = setTimeout;
global.setTimeout = (callback, ms, ...values) => startTimer(() => runDue(() => callback(...values)), ms);

// Every test starts with empty storage, a fresh local backend (as `fetch.backend`) and no location permission.
beforeEach(async () => {
  const backend = createLocalBackend();
  global.fetch = Object.assign((...request) => backend.fetch(...request), { backend });
  resetLocation();
  await AsyncStorage.clear();
});

// A phone has no Buffer. Where this library sees one, it takes Expo's TextDecoder, which reads only UTF-8, for Node's.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding.js");
  } finally {
    globalThis.Buffer = Buffer;
  }
});

// React takes a stack trace for each element that it makes, and Jest's are 100 frames deep.
Error.stackTraceLimit = 10;
