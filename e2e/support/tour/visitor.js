import fs from "node:fs";
import path from "node:path";
import countries from "i18n-iso-countries";
import { ROOT } from "../../../scripts/lib/run.js";
import { chooseFile } from "../files.js";
import { control, seeText } from "../suite.js";

const escaped = (text) => text.replace(/[.*+?^$()|[\]\\]/g, "\\$&");

/** Works the app in `language`, naming controls and text by their keys in the locale files. */
export function createVisitor(page, language, stop) {
  const strings = JSON.parse(fs.readFileSync(path.join(ROOT, `src/locales/${language}.json`), "utf8"));
  const wordings = (key) => {
    const entry = key.split(".").reduce((table, part) => table[part], strings);
    return typeof entry === "string" ? [entry] : Object.values(entry);
  };
  // Any plural form and any value match, and so does a detail that follows.
  const pattern = (key) => {
    const forms = wordings(key).map((text) =>
      text
        .split(/%\{\w+\}/)
        .map(escaped)
        .join(".+"),
    );
    return new RegExp(`^(${forms.join("|")})($|[,:] | · )`);
  };
  const dialogs = page.getByRole("dialog");
  const find = (name, role, within = page) =>
    control(within, typeof name === "string" ? pattern(name) : name, role).last();
  const tap = (name, role) => find(name, role).tap();

  async function closeDialog() {
    const dialog = await dialogs.last().elementHandle();
    await find("common.close", "button", dialogs.last()).tap();
    await dialog.waitForElementState("hidden");
  }

  return {
    page,
    stop,
    find,
    tap,
    closeDialog,
    see: (text) => seeText(page, typeof text === "string" ? pattern(text) : text),
    tab: (name) => tap(`common.tabs.${name}`, "tab"),
    tapCountry: (code) => tap(new RegExp(`^${escaped(countries.getName(code, new Intl.Locale(language).language))}`)),
    back: () => tap("common.back"),
    type: (text) => page.getByRole("textbox").filter({ visible: true }).last().fill(text),
    chooseFile: (key, name, content) => chooseFile(page, pattern(key), name, content),
    /** Stops while a toast says `key`, and waits for it to leave. */
    async visitToast(key, stopName) {
      const toast = page.getByTestId("toast").filter({ hasText: pattern(key) });
      await toast.waitFor();
      await stop(stopName);
      await toast.waitFor({ state: "detached" });
    },
    /** Opens a dialog with the control `name`, stops there, and closes it. */
    async visitDialog(name, stopName) {
      await tap(name);
      await dialogs.waitFor();
      await stop(stopName);
      await closeDialog();
    },
  };
}
