import { kindOf } from "../geo/shape.js";
import { shortName } from "../measurements/names.js";
import { createPacer } from "../pacer.js";
import { drawSheet, KEY_HEIGHT, MARK } from "./drawSheet.js";
import { loneSheet } from "./loneSheet.js";
import { overviewOf } from "./overview.js";
import { createDocument } from "./pdf/document.js";
import { INK } from "./pdf/page.js";
import { drawTable } from "./pdf/table.js";
import { sheetsFor } from "./sheets.js";
import { tablesOf } from "./tables.js";

const TITLE = { size: 17, isBold: true };
const NOTE = { size: 8.5, color: INK.subtle };
const FOOTNOTE = { size: 7, color: INK.subtle };
const DEFAULT_COLOR = "#F97316";

/** A shape is numbered, and a point has a P before its number. */
function itemsOf(shapes, points, words) {
  const shapeItem = (shape, index) => {
    const [number, name] = [`${index + 1}`, shortName(shape.name)];
    const area = kindOf(shape).hasArea && words.area(shape.areaM2);
    const title = `${number}. ${name}`;
    const wordings = area ? [[title, area], [number, name, area], [title], [number, area]] : [];
    return { shape, number, color: shape.color ?? DEFAULT_COLOR, wordings };
  };
  const pointItem = (point, index) => {
    const number = `P${index + 1}`;
    return { point, number, wordings: [[`${number} ${shortName(point.name)}`]] };
  };
  return [...shapes.map(shapeItem), ...points.map(pointItem)];
}

function withSheetColumn(table, sheets, title) {
  if (sheets.length === 1 || !table.rows[0].item) return table;
  const numbers = new Map(sheets.flatMap(({ items }, index) => items.map((item) => [item, `${index + 1}`])));
  const rows = table.rows.map((row) => ({ ...row, cells: [...row.cells, numbers.get(row.item)] }));
  return { ...table, columns: [...table.columns, { title }], rows };
}

function drawFooters(document, notSurvey) {
  const { pages, left, width, bottom } = document;
  const lines = document.wrap(notSurvey, width - 50, FOOTNOTE);
  pages.forEach((page, index) => {
    lines.forEach((line, number) => page.text(line, { x: left, y: bottom + 18 + number * 10 }, FOOTNOTE));
    page.text(`${index + 1} / ${pages.length}`, { x: left + width, y: bottom + 18 }, { ...FOOTNOTE, align: 1 });
  });
}

/**
 * Resolves to the bytes of a PDF plan of measured `shapes` and named `points`. `paper` is "a4" or "letter", and
 * `loadFont(family)` resolves to the bytes of one of PLAN_FONTS. `words` are in the reader's language and units:
 *
 *   language, t, format, lengthUnit, date      as in the app
 *   area(m²), length(m), place(point)          each gives a text
 *   quantitiesOf(shapes)                       [{ name, amount, working: [lines] }]
 *   remarksOf(shape), notes                    lines about one shape, and about the whole
 */
export async function writePlan(shapes, { title, points = [], paper, words, loadFont }) {
  const { t, format, language } = words;
  const pacer = createPacer();
  const items = itemsOf(shapes, points, words);
  const { summary, lists } = tablesOf(items, words);
  const [lone] = shapes.length === 1 ? shapes : [];
  const notes = [...words.notes, ...(lone ? [...words.remarksOf(lone), lone.notes] : [])].filter(Boolean);
  const fixed = ["north", "printHint", "trueAtMiddle", "notSurvey", "sheet"].map((key) => [key, t(`plan.${key}`)]);
  const texts = { ...words, ...Object.fromEntries(fixed) };
  const barUnits = ["m", "km", "ft", "mi"].map((unit) => format.inUnit(1, unit));
  const written = [title, words.date, notes, fixed, barUnits, [summary, ...lists]];
  const allText = JSON.stringify(written, (key, value) => (key === "item" ? value.wordings : value)).normalize();
  const document = await createDocument({ title, paper, language, allText, loadFont });

  function startPage(subtitle) {
    document.turnPage();
    document.paragraph(title, TITLE);
    document.paragraph([words.date, subtitle].filter(Boolean).join(" · "), NOTE);
    document.y += 8;
  }

  startPage();
  const layout = {
    frame: { width: document.width, height: document.bottom - document.y - KEY_HEIGHT },
    sizeOf: (lines) => ({
      width: Math.max(...lines.map((line) => document.measure(line, { ...MARK, isBold: true }))) + 2 * MARK.padding,
      height: lines.length * MARK.leading,
    }),
    textOf: words.length,
    titleOf: (index) => `${texts.sheet} ${index + 1}`,
    pacer,
  };
  const detailed = lone && loneSheet(items, layout);
  const sheets = detailed ? [detailed] : await sheetsFor(items, layout);
  const first = sheets.length === 1 ? sheets[0] : overviewOf(sheets, layout);
  if (first) drawSheet(document, first, texts);
  if (summary.rows.length > 0) await drawTable(document, summary, pacer);
  document.y += 4;
  for (const note of notes) document.paragraph(note, NOTE);
  for (const table of lists) await drawTable(document, withSheetColumn(table, sheets, texts.sheet), pacer);
  for (const [index, sheet] of sheets.length > 1 ? sheets.entries() : []) {
    startPage(layout.titleOf(index));
    drawSheet(document, sheet, texts);
    if (pacer.isDue()) await pacer.pause();
  }
  drawFooters(document, texts.notSurvey);
  return document.save();
}
