import { act, screen } from "@testing-library/react-native";
import fs from "node:fs";
import path from "node:path";
import { launchApp } from "../../test/launchApp";
import { loadTranslator } from "../services/app/i18n";
import { updateSettings } from "../state/app/settingsStore";
import { LANGUAGES } from "../utils/languages";
import { TRANSLATIONS } from ".";
import english from "./en.json";

const isPlural = (value) =>
  typeof value === "object" &&
  "other" in value &&
  Object.keys(value).every((form) => /^(one|few|many|other)$/.test(form));

const leavesOf = (table, prefix = "") =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === "string" || isPlural(value) ? [[prefix + key, value]] : leavesOf(value, `${prefix}${key}.`),
  );

const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const ENGLISH = new Map(leavesOf(english));

test.each(Object.keys(LANGUAGES))("%s has every key, placeholder and plural form", async (language) => {
  const strings = new Map(leavesOf((await TRANSLATIONS[language]()).default));
  expect([...strings.keys()].sort()).toEqual([...ENGLISH.keys()].sort());
  const forms = new Set([0, 1, 2, 5, 21, 100].map((count) => new Intl.PluralRules(language).select(count)));
  for (const [key, source] of ENGLISH) {
    const own = strings.get(key);
    const pairs = isPlural(source)
      ? [...forms].map((form) => [own[form], source[form] ?? source.other])
      : [[own, source]];
    for (const [text, model] of pairs) {
      expect([key, text]).toEqual([key, expect.stringMatching(/\S/)]);
      expect([key, placeholdersOf(text)]).toEqual([key, expect.arrayContaining(placeholdersOf(model))]);
      expect([key, placeholdersOf(source.other ?? source)]).toEqual([
        key,
        expect.arrayContaining(placeholdersOf(text)),
      ]);
    }
  }
});

test.each(Object.keys(LANGUAGES))("%s tells Undo from Cancel and Back, for a screen reader", async (language) => {
  const { measure, common } = (await TRANSLATIONS[language]()).default;
  expect([common.cancel, common.back]).not.toContain(measure.undo);
});

test("every key that the code names exists", () => {
  const root = path.dirname(require.resolve("../../App")) + "/src";
  const files = fs.readdirSync(root, { recursive: true }).filter((file) => /(?<!\.test)\.js$/.test(file));
  const keysIn = (file) =>
    fs.readFileSync(path.join(root, file), "utf8").match(/(?<=\b(t|translate)\(")[\w.]+(?=")/g) ?? [];
  expect(files.flatMap(keysIn).filter((key) => !ENGLISH.has(key))).toEqual([]);
});

test("plurals and numbers follow the language", async () => {
  const { t } = await loadTranslator("ru");
  const wordings = [1, 2, 5].map((count) => t("panoramas.viewsLeft", { count }).replace(/\d/, ""));
  expect(new Set(wordings).size).toBe(3);
  expect((await loadTranslator("de")).format.quantity(12_345_600, "ha")).toBe("1.234,56 ha");
});

test("the language changes without a restart", async () => {
  await launchApp();
  await act(() => updateSettings({ language: "de" }));
  expect(await screen.findByRole("tab", { name: "Karte" })).toBeOnTheScreen();
});
