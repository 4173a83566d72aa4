import { createStartupTranslator } from "./i18n";

test("a country goes by its shortest name that means all of it and no other", () => {
  expect(["US", "GB", "CD"].map(createStartupTranslator().countryName)).toEqual([
    "United States",
    "United Kingdom",
    "Democratic Republic of the Congo",
  ]);
});
