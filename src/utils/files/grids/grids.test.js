import fs from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { UTM_32_PRJ } from "../../../../test/sampleShapefiles";
import { measureOutline, metersBetween } from "../../geo/geodesic";
import { findSystem, placerOf, projectorOf, searchGrids, suggestGrids } from "./grids";

// scripts/grids/references.js writes it.
const { systems } = JSON.parse(gunzipSync(fs.readFileSync(path.join(__dirname, "fixtures/references.json.gz"))));
const reference = (code) => systems.find((system) => system.code === code);

// EPSG has no shift for Kalianpur 1880, nor for Hanoi 1972 in the north or Pulkovo 1942(83) in Bavaria.
const REFUSED_SOMEWHERE = [2044, 2045, 2398, 24372, 24382];
// PROJ leaves Monte Mario (Rome) unshifted outside Sardinia. It has a test of its own.
const ROME = 4806;

function place(text, positions) {
  const { system } = findSystem(text);
  const [[x, y]] = positions;
  const placer = system && placerOf(system, { x, y });
  return placer?.isWgs84 ? positions.map(([lng, lat]) => ({ lat, lng })) : placer?.createPlace?.()(positions).points;
}

const trianglesOf = (list) => Array.from({ length: list.length / 3 }, (_, at) => list.slice(3 * at, 3 * at + 3));
const withoutCodes = (text) => text.replace(/,AUTHORITY\[[^\]]*\]/g, "");

const SPELLINGS = {
  "an EPSG code": ({ code }) => `urn:ogc:def:crs:EPSG::${code}`,
  "ESRI's .prj": ({ esri }) => esri,
  "the OGC's .prj": ({ ogc }) => ogc,
  "the OGC's .prj without codes": ({ ogc }) => withoutCodes(ogc),
  "our own .prj": ({ code }) => (findSystem(`${code}`).system ? projectorOf({ definition: `${code}` }).prj : ""),
};

test.each(Object.keys(SPELLINGS))(
  "a shape named by %s lands within 5 m and 0.01%% of PROJ's, or is refused",
  (name) => {
    const refused = new Set();
    const misplaced = [];
    for (const system of systems.filter((one) => one.code !== ROME && (one.ogc || !name.includes("OGC")))) {
      const expected = trianglesOf(system.placed.map(([lng, lat]) => ({ lat, lng })));
      trianglesOf(system.positions).forEach((positions, index) => {
        const points = place(SPELLINGS[name](system), positions);
        if (!points) return refused.add(system.code);
        const meters = Math.max(...points.map((point, corner) => metersBetween(point, expected[index][corner])));
        const [ours, theirs] = [points, expected[index]].map((ring) => measureOutline(ring, true).areaM2);
        return (
          (meters < 5 && Math.abs(ours / theirs - 1) < 1e-4) || misplaced.push([system.code, meters, ours / theirs])
        );
      });
    }
    expect(systems.length).toBeGreaterThan(450);
    expect(misplaced).toEqual([]);
    expect([...refused].sort((a, b) => a - b)).toEqual(REFUSED_SOMEWHERE);
  },
);

test("longitudes from Rome land where the same datum's from Greenwich do", () => {
  const [[fromRome], [fromGreenwich]] = [place("EPSG:4806", [[-3, 45]]), place("EPSG:4265", [[9.452333333, 45]])];
  expect(metersBetween(fromRome, fromGreenwich)).toBeLessThan(0.01);
});

test.each([27572, 20790, 2065])(
  "our .prj for EPSG:%d names its datum and units as ESRI's does, so that a GIS shifts it",
  (code) => {
    const namesIn = (text) => text.match(/(GEOGCS|DATUM|UNIT)\["[^"]*"/g);
    expect(namesIn(projectorOf({ definition: `${code}` }).prj)).toEqual(namesIn(reference(code).esri));
  },
);

test("corners go back into their grid to the millimetre", () => {
  const moved = systems.filter(({ code, positions }) => {
    const corners = positions.slice(0, 3);
    const points = place(`EPSG:${code}`, corners);
    if (!points) return false;
    const { project, isInAngles } = projectorOf({ definition: `EPSG:${code}` });
    const gapOf = ([x, y], index) => Math.hypot(x - corners[index][0], y - corners[index][1]);
    return !(Math.max(...project([points])[0].map(gapOf)) < (isInAngles ? 1e-8 : 1e-3));
  });
  expect(moved.map(({ code }) => code)).toEqual([]);
});

test.each([
  ["an unknown old datum", reference(31467).esri.replace(/Deutsches_Hauptdreiecksnetz|DHDN/g, "Local")],
  ["another datum on a known grid", reference(28992).esri.replaceAll("Amersfoort", "Utrecht")],
  ["an unknown projection", UTM_32_PRJ.replace("Transverse_Mercator", "Bonne")],
  ["an unknown parameter", UTM_32_PRJ.replace("Latitude_Of_Origin", "Rotation")],
  ["a site's own axes", 'LOCAL_CS["Site grid",UNIT["Meter",1.0]]'],
  ["a .prj cut short", UTM_32_PRJ.slice(0, -20)],
  ["a datum whose longitudes need turning", "EPSG:5169"],
  ["an unknown code", "EPSG:99999"],
])("%s is not placed, and has a name to be refused by", (_title, text) => {
  expect(findSystem(text)).toEqual({ name: expect.stringMatching(/\w{3}/), system: undefined });
});

test.each([
  ["names in extra quotes", UTM_32_PRJ.replaceAll('"', '""'), 25832],
  ["lower case and line breaks", UTM_32_PRJ.toLowerCase().replaceAll(",", ",\r\n  "), 25832],
  ["a height system", `COMPD_CS["x",${UTM_32_PRJ},VERT_CS["DVR90"]]`, 25832],
  ["a code with heights", "EPSG:7415", 28992],
  ["a link", "http://www.opengis.net/def/crs/EPSG/0/2154", 2154],
  ["a datum with a space", reference(27700).esri.replace("D_OSGB_1936", "OSGB 1936"), 27700],
  ["a web map's Mercator", reference(3395).esri.replace(/"[^"]*"/, '"WGS_84_Pseudo_Mercator"'), 3857],
  ["figures that two states share", reference(3424).esri, 3424],
])("a system is known with %s", (_title, text, code) => {
  expect(findSystem(text).system.code).toBe(code);
});

test("a nameless datum is told by a grid that only one datum has", () => {
  const { esri, positions, placed } = reference(2100);
  const [point] = place(esri.replace(/DATUM\["[^"]*"/, 'DATUM["unknown"').replace(/GCS_\w+/, "unknown"), positions);
  expect(metersBetween(point, { lng: placed[0][0], lat: placed[0][1] })).toBeLessThan(1);
});

test("a file's own shift counts, unless it gives an EPSG code", () => {
  const { ogc, positions } = reference(28992);
  const shifted = ogc.replace(',AUTHORITY["EPSG","6289"]', ",TOWGS84[500,0,400,0,0,0,0]");
  const [usual, coded, own] = [ogc, shifted, withoutCodes(shifted)].map((text) => place(text, positions)[0]);
  expect(coded).toEqual(usual);
  expect(metersBetween(own, usual)).toBeGreaterThan(20);
});

describe("offers", () => {
  const JUTLAND = { x: 554_787, y: 6_258_009 };
  const DENMARK = { code: "DK", box: [8, 54.5, 12.7, 57.8] };
  const FAR_AWAY = { lat: -30, lng: 20 };
  const codesOf = (offers) => offers.map(({ definition }) => definition);

  test("the user's country or the map finds the grid, and says where it falls", async () => {
    for (const around of [{ center: FAR_AWAY, country: DENMARK }, { center: { lat: 56.4, lng: 9.9 } }]) {
      const offers = await suggestGrids(JUTLAND, around);
      expect(offers[0]).toMatchObject({ definition: "EPSG:25832", town: { name: "Hobro", country: "DK" } });
      expect(offers.slice(0, 2).map(({ isOld }) => isOld)).toEqual([false, true]);
      // WGS84's zone 32 is the same place, and zone 31 is the North Sea.
      expect(codesOf(offers).join()).not.toMatch(/32632|25831/);
    }
    expect(await suggestGrids(JUTLAND, { center: FAR_AWAY })).toEqual([]);
  });

  test("an earlier choice comes first where it fits", async () => {
    const remembered = ["EPSG:28992", "EPSG:23032"].map((definition) => ({ definition, isSwapped: false }));
    const offers = await suggestGrids(JUTLAND, { center: FAR_AWAY, country: DENMARK, remembered });
    expect(codesOf(offers).slice(0, 2)).toEqual(["EPSG:23032", "EPSG:25832"]);
  });

  test("a surveyor's X is offered as the northing", async () => {
    const [offer] = await suggestGrids(
      { x: 486_000, y: 637_000, hasPlainAxes: true },
      { center: { lat: 52.2, lng: 21 } },
    );
    expect(offer).toMatchObject({ definition: "EPSG:2180", isSwapped: true, town: { name: "Warsaw" } });
  });

  test("a search finds a name or a code, and gives no place for a grid that does not fit", async () => {
    const search = (text) => searchGrids(text, JUTLAND, { center: { lat: 56, lng: 10 } });
    expect(codesOf(await search("utm 32"))[0]).toBe("EPSG:25832");
    expect(await search("epsg:32631")).toMatchObject([{ isOnLand: false }]);
    expect(await search("rd new")).toEqual([
      { name: "Amersfoort / RD New", definition: "EPSG:28992", isSwapped: false, isOld: false },
    ]);
  });
});
