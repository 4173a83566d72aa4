import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { decodePDFRawStream, PDFDocument } from "@cantoo/pdf-lib";
import { FORMATS } from "../src/utils/files/write/formats.js";
import { pointAt } from "../src/utils/geo/geodesic.js";
import { writePlan } from "../src/utils/plan/writePlan.js";
import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../test/sampleMeasurements.js";
import { blockOfFields } from "../test/samplePlans.js";
import { PLAN_TEXTS, planOptions } from "./planOptions.js";

const skip = Boolean(spawnSync("pdftotext", ["-v"]).error) && "pdftotext (poppler-utils) is not installed";
const folder = fs.mkdtempSync(path.join(os.tmpdir(), "plan-"));
after(() => fs.rmSync(folder, { recursive: true }));

const localeFile = (name) => path.resolve(import.meta.dirname, "../src/locales", name);
const textIn = (name, key) =>
  key.split(".").reduce((at, part) => at[part], JSON.parse(fs.readFileSync(localeFile(name))));
const planOf = async (shapes, options) =>
  writePlan(shapes, { ...(await planOptions(shapes)), title: "Farm", ...options });
const pagesOf = (bytes, mode = "-layout") =>
  spawnSync("pdftotext", [mode, "-", "-"], { input: bytes, encoding: "utf8" })
    .stdout.replaceAll("\u00a0", " ")
    .split("\f")
    .slice(0, -1);

/** The corners of the first shape that a plan fills, in millimetres on the paper. */
async function drawnCorners(bytes) {
  const pdf = await PDFDocument.load(bytes);
  const stream = pdf.context.lookup(pdf.getPage(0).node.Contents().get(0));
  const [filled] = Buffer.from(decodePDFRawStream(stream).decode())
    .toString()
    .match(/(\S+ \S+ [ml]\n)+h\nf\*/);
  return [...filled.matchAll(/(\S+) (\S+) [ml]/g)].map(([, x, y]) => [x, y].map((points) => (points * 25.4) / 72));
}

for (const origin of [SAMPLE_ORIGIN, { lat: 78, lng: 15 }, { lat: -17, lng: 179.9995 }]) {
  test(`a 100 m edge at 1:1,000 measures 100 mm, with north up, at ${origin.lat}, ${origin.lng}`, async () => {
    const points = [origin, pointAt(origin, 90, 100), pointAt(origin, 0, 100)];
    const bytes = await planOf([sampleMeasurement({ points })]);
    const [[x, y], east, north] = await drawnCorners(bytes);
    const offsets = [east[0] - x - 100, east[1] - y, north[0] - x, north[1] - y - 100];
    assert.ok(Math.max(...offsets.map(Math.abs)) < 0.01, `${offsets}`);
    if (!skip) assert.match(pagesOf(bytes)[0], /1:1,000/);
  });
}

test("a lone shape has its corners, edges and points, and says that it is no survey", { skip }, async () => {
  const holes = [squareAt(pointAt(SAMPLE_ORIGIN, 45, 30), 50)];
  const points = [{ ...SAMPLE_ORIGIN, name: "Gate (north)" }];
  const text = pagesOf(await planOf([sampleMeasurement({ holes })], { points })).join("");
  assert.match(text, /1 +42\.500000, 1\.520000 +1 ?– ?2 +100\.00 m +90\.00°/);
  assert.match(text, /Cut-out 1[^]+8 ?– ?5 +50\.00 m/);
  assert.match(text, /Net area +0\.75 ha/);
  assert.match(text, /P1 +Gate \(north\) +42\.500000, 1\.520000/);
  assert.match(text, /not a legal survey/);
});

test("each of 500 shapes is in the table, and numbered on the sheet that the table names", { skip }, async () => {
  const bytes = await planOf(blockOfFields(500));
  const rows = [
    ...pagesOf(bytes)
      .join("")
      .matchAll(/(\d+) +Field \1 +[\d.]+ ha +[\d.]+ m +(\d+)/g),
  ];
  assert.equal(rows.length, 500);
  const sheets = pagesOf(bytes, "-raw").filter((page) => /· Sheet \d/.test(page));
  for (const [, number, sheet] of rows) assert.match(sheets[sheet - 1], new RegExp(`(^|\\s)${number}\\.?\\s`));
});

test("shapes on one spot, and shapes a world apart, each get a true sheet", { skip }, async () => {
  const stacked = Array.from({ length: 120 }, () => sampleMeasurement({}));
  const far = sampleMeasurement({ name: "Far", points: squareAt({ lat: -42.5, lng: -178.5 }, 100) });
  const sheets = pagesOf(await planOf([...stacked, far]), "-raw").filter((page) => /· Sheet \d/.test(page));
  assert.ok(sheets.every((page) => page.includes("1:1,000")));
  const numbers = new Set(sheets.join("").match(/\d+/g));
  for (let number = 1; number <= 121; number++) assert.ok(numbers.has(`${number}`), `${number}`);
});

test("text in all 15 languages reads back as it was written", { skip }, async () => {
  const files = fs.readdirSync(localeFile("")).filter((name) => name.endsWith(".json"));
  const lines = files.map((name) => textIn(name, "plan.printHint"));
  assert.equal(lines.length, 15);
  const squeezed = (text) => text.normalize().replace(/\s/g, "");
  const text = squeezed(pagesOf(await planOf([sampleMeasurement({ notes: lines.join("\n") })]), "-raw").join(""));
  for (const line of lines) assert.ok(text.includes(squeezed(line)), line);
});

test("only the fonts that the text needs are loaded", async () => {
  const { loadFont } = await planOptions([]);
  const families = [];
  await planOf(blockOfFields(2, ["खेत", "Поле"]), { loadFont: (family) => families.push(family) && loadFont(family) });
  assert.deepEqual(families, ["Inter_400Regular", "Inter_600SemiBold", "NotoSansDevanagari_400Regular"]);
});

test("the command line's words are the app's English", () => {
  for (const [key, text] of Object.entries(PLAN_TEXTS)) assert.equal(text, textIn("en.json", key));
});

test("measure --to writes a plan on the paper that is asked for", async () => {
  const [source, target] = ["fields.geojson", "plan.pdf"].map((name) => path.join(folder, name));
  fs.writeFileSync(source, FORMATS.geojson.write(blockOfFields(3)));
  const command = [path.join(import.meta.dirname, "map-explorer.js"), "measure", source, "--to", target];
  const { status, stderr } = spawnSync(process.execPath, [...command, "--paper", "letter"], { encoding: "utf8" });
  assert.equal(status, 0, stderr);
  const pdf = await PDFDocument.load(fs.readFileSync(target));
  assert.deepEqual(pdf.getPage(0).getSize(), { width: 612, height: 792 });
  assert.equal(pdf.getTitle(), "plan");
});

test("measure --to keeps the points of a group that the app exported", { skip }, () => {
  const [source, copy, target] = ["farm.geojson", "farm.kml", "farm.pdf"].map((name) => path.join(folder, name));
  fs.writeFileSync(source, FORMATS.geojson.write(blockOfFields(3), { points: [{ ...SAMPLE_ORIGIN, name: "Well" }] }));
  const command = [path.join(import.meta.dirname, "map-explorer.js"), "measure"];
  spawnSync(process.execPath, [...command, source, "--to", copy]);
  spawnSync(process.execPath, [...command, copy, "--to", target]);
  assert.match(pagesOf(fs.readFileSync(target)).join(""), /P1 +Well +42\.500000, 1\.520000/);
});
