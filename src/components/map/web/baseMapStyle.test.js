import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { baseMapStyle } from "./baseMapStyle";

beforeAll(() => {
  window.location = new URL("http://127.0.0.1:8080/");
});

const OPTIONS = { theme: "light", hasLabels: true, buildings3d: true, language: "en" };
const typesIn = (options) => baseMapStyle({ ...OPTIONS, ...options }).layers.map((layer) => layer.type);

test.each(["light", "dark"])("the %s style is valid", (theme) => {
  expect(validateStyleMin(baseMapStyle({ ...OPTIONS, theme }))).toEqual([]);
});

test("labels and raised buildings come only when asked for", () => {
  expect(typesIn({})).toEqual(expect.arrayContaining(["symbol", "fill-extrusion"]));
  expect(typesIn({ hasLabels: false })).not.toContain("symbol");
  expect(typesIn({ buildings3d: false })).not.toContain("fill-extrusion");
});

test("names follow the app's language", () => {
  const style = JSON.stringify(baseMapStyle({ ...OPTIONS, language: "pt-BR" }));
  expect(style).toContain('"DE","Alemanha"');
  expect(style).toContain('["get","name:pt"]');
});
