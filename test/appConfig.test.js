import path from "node:path";
import { LANGUAGES } from "../src/utils/languages";

const projectRoot = path.dirname(require.resolve("../app.config"));

function configWith(settings) {
  const environment = jest.replaceProperty(process, "env", settings);
  try {
    let config;
    jest.isolateModules(() => (config = require("../app.config").default({ projectRoot })));
    return config;
  } finally {
    environment.restore();
  }
}

test("iOS asks for its permissions in each of the app's languages", () => {
  const { locales, ios } = configWith({});
  const prompts = Object.values(locales).flatMap((locale) => Object.values(locale.ios));
  expect(new Set(prompts).size).toBe(2 * Object.keys(LANGUAGES).length);
  expect(ios.infoPlist).toMatchObject(locales.en.ios);
  // Expo writes them between quotes, unescaped.
  expect(prompts.filter((prompt) => /["\\]/.test(prompt))).toEqual([]);
});

test("only a development build takes a backend in the clear", () => {
  const BACKEND_URL = "http://192.168.1.20:8080";
  expect(() => configWith({ BACKEND_URL })).toThrow("It must start with https://");
  expect(configWith({ BACKEND_URL, APP_VARIANT: "development" }).extra.backendUrl).toBe(BACKEND_URL);
  expect(Object.values(configWith({}).ios.infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
});

test("a phone in a right-to-left language does not mirror the app", () => {
  expect(configWith({}).plugins).toContainEqual(["expo-localization", { supportsRTL: false }]);
});

test("the privacy policy and the terms are https addresses", () => {
  const [PRIVACY_URL, TERMS_URL] = ["https://example.com/privacy", "https://example.com/terms"];
  expect(configWith({ PRIVACY_URL, TERMS_URL }).extra).toMatchObject({ privacyUrl: PRIVACY_URL, termsUrl: TERMS_URL });
  expect(() => configWith({ TERMS_URL: "example.com/terms" })).toThrow('TERMS_URL is "example.com/terms"');
});
