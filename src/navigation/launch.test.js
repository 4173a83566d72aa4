// This file renders the app itself, since test/launchApp.js loads every screen beforehand.
import { render, screen } from "@testing-library/react-native";
import App from "../../App";
import { storeRecords } from "../../test/storeRecords";

const HEAVY =
  /\/(generated\/pages|components\/(pages|webcams)|utils\/(globe|files\/(read|write))|node_modules\/(three|htmlparser2|fflate|papaparse))\//;

test("a launch runs the Map screen and the chosen language, and no globe, panorama, player or importer", async () => {
  await storeRecords({ settings: { language: "de" } });
  render(<App />);
  await screen.findByRole("tab", { name: "Karte" });
  const loaded = Object.keys(require.cache).map((file) => file.replaceAll("\\", "/"));
  const namesIn = (pattern) => loaded.flatMap((file) => pattern.exec(file)?.[1] ?? []).sort();

  expect(namesIn(/\/src\/screens\/(\w+)\.js$/)).toEqual(["MapScreen"]);
  expect(namesIn(/\/src\/locales\/(.+)\.json$/)).toEqual(["de", "en"]);
  expect(namesIn(/\/i18n-iso-countries\/langs\/(.+)\.json$/)).toEqual(["de", "en"]);
  expect(loaded.filter((file) => HEAVY.test(file))).toEqual([]);
});
