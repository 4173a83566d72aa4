import assert from "node:assert/strict";
import { test } from "node:test";
import { setUpSuite } from "./support/suite.js";

const suite = setUpSuite();

test("the app opens with its five tabs", async () => {
  const page = await suite.open();
  const names = await page.getByRole("tab").evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));
  assert.deepEqual(names, ["Map", "Measure", "Webcams", "GPS", "Saved"]);
});
