import assert from "node:assert/strict";
import { test } from "node:test";
import { firstLoad } from "./support/firstLoad.js";
import { setUpSuite } from "./support/suite.js";

const suite = setUpSuite();

for (const language of ["ru", "vi", "ja"]) {
  test(`the first map in "${language}" needs no whole font`, async () => {
    const files = await firstLoad((options) => suite.open(options), { records: { settings: { language } } });
    const formats = files.flatMap(({ path }) => /\.(ttf|woff2)$/.exec(path)?.[1] ?? []);
    assert.deepEqual(formats, ["woff2", "woff2", "woff2", "woff2"]);
  });
}

test("a letter or an icon that the cut lacks comes from the whole font", async () => {
  const page = await suite.open();
  // Kazakh's Ә, and an icon that the app does not use.
  for (const [family, text] of [
    ["Inter_400Regular", "Ә"],
    ["ionicons", "\uf102"],
  ]) {
    const fetched = page.waitForResponse(`**/fonts/${family}.ttf`);
    await page.evaluate(
      (look) => document.body.insertAdjacentHTML("beforeend", look),
      `<p style="font-family:${family}">${text}</p>`,
    );
    assert.equal((await fetched).status(), 200);
  }
});
