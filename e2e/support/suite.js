import assert from "node:assert/strict";
import { after, afterEach, before } from "node:test";
import { startBackend } from "../../server/testing/commandLine.js";
import { launchBrowser, openApp } from "./browser.js";

export { eventually } from "../../server/testing/eventually.js";

/**
 * Gives a test file one real backend and one browser. `backendOptions` may be a function, to prepare files first.
 * Pages close after each test, which fails if one of them had an uncaught error.
 */
export function setUpSuite(backendOptions) {
  const pages = [];
  const suite = {
    async open({ url = suite.backend.url, ...options } = {}) {
      pages.push(await openApp(suite.browser, url, options));
      return pages.at(-1);
    },
  };
  before(async () => {
    suite.backend = await startBackend(typeof backendOptions === "function" ? await backendOptions() : backendOptions);
    suite.browser = await launchBrowser();
  });
  afterEach(async () => {
    const opened = pages.splice(0);
    await Promise.all(opened.map((page) => page.context().close()));
    assert.deepEqual(
      opened.flatMap((page) => page.errors),
      [],
    );
  });
  after(() => Promise.all([suite.browser?.close(), suite.backend?.stop()]));
  return suite;
}

export const control = (page, name, role = "button") => page.getByRole(role, { name, exact: true });
export const tapControl = (page, name, role) => control(page, name, role).tap();
export const openTab = (page, name) => tapControl(page, name, "tab");

/** Waits until `text` (a whole string, or a pattern) is on screen. */
export const seeText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
