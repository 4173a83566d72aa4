import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/lib/chromium.js";
import { RELEASED_KEY } from "../../src/services/storage/releasedRows.js";
import { rowsOf, writeRecords } from "./storage.js";

// Chromium stays on loopback: every other name fails to resolve.
const FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  "--enable-unsafe-swiftshader",
];

export const SCREENS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export const launchBrowser = async (flags = []) =>
  chromium.launch({ executablePath: await findChromium(), args: [...FLAGS, ...flags] });

async function blankPageAt(context, url) {
  const page = await context.newPage();
  await page.route("**", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(url);
  return page;
}

// Chromium drops the last writes of a page that closes at once, as the one behind Playwright's `storageState` does.
// So the writing page stays open until another page has seen every record.
async function storeAsReleased(context, url, records) {
  const entries = Object.entries(rowsOf(records));
  if (entries.length === 0) return;
  const [writer, reader] = await Promise.all([blankPageAt(context, url), blankPageAt(context, url)]);
  await writer.evaluate((own) => own.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
  await reader.waitForFunction((count) => localStorage.length === count, entries.length);
  await Promise.all([writer.close(), reader.close()]);
}

async function storeInDatabase(context, url, records) {
  if (Object.keys(records).length === 0) return;
  const writer = await blankPageAt(context, url);
  await writeRecords(writer, records);
  await writer.close();
}

/**
 * Opens the app on a fresh touch phone. `records` are stored first, once, as { key: data }: where release 1.0
 * kept them, and later kinds, or with `isMoved` all, in the database, which has room for more. `position` ({ lat, lng }) grants
 * location; `prepare(page)` runs before the page loads; the rest goes to Playwright's `newContext`.
 * Uncaught errors collect in `page.errors`.
 */
export async function openApp(browser, url, { records = {}, isMoved, position, prepare, ...options } = {}) {
  const context = await browser.newContext({
    viewport: SCREENS.phone,
    hasTouch: true,
    isMobile: true,
    locale: "en-IE",
    // It would answer for the backend, whose faults the tests stage.
    serviceWorkers: "block",
    ...(position && {
      permissions: ["geolocation"],
      geolocation: { latitude: position.lat, longitude: position.lng, accuracy: 5 },
    }),
    ...options,
  });
  context.setDefaultTimeout(45_000);
  const isReleased = (key) => !isMoved && (RELEASED_KEY.test(key) || key.startsWith("draft:"));
  const only = (isWanted) => Object.fromEntries(Object.entries(records).filter(([key]) => isWanted(key)));
  await storeAsReleased(context, url, only(isReleased));
  await storeInDatabase(
    context,
    url,
    only((key) => !isReleased(key)),
  );
  const page = await context.newPage();
  page.errors = [];
  page.on("pageerror", (error) => page.errors.push(error));
  await prepare?.(page);
  await page.goto(url);
  await page.getByRole("tablist").waitFor();
  return page;
}
