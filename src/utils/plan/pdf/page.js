// One page to draw on. Positions are in points from its top left corner, and colours are "#RRGGBB".
import { PDFHexString, PDFOperator } from "@cantoo/pdf-lib";

export const INK = { text: "#1C1C1E", subtle: "#515156", rule: "#C7C7CC", band: "#F2F2F7", paper: "#FFFFFF" };
// From the middle of a line of text down to its baseline, in ems.
const BASELINE = 0.36;

const rounded = (value) => String(Math.round(value * 1000) / 1000);
const channelsOf = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);

export const widthOf = (pieces, size) => pieces.reduce((sum, { width }) => sum + width, 0) * size;

/** `shape` is that of loadTypefaces. */
export function addPage(pdf, paper, shape) {
  const page = pdf.addPage([paper.width, paper.height]);
  const fontNames = new Map();
  const put = (name, ...values) =>
    page.pushOperators(
      PDFOperator.of(
        name,
        values.map((value) => (typeof value === "number" ? rounded(value) : value)),
      ),
    );
  put("j", 1);

  /** Draws lists of { x, y } as one path. A `tint` below 1 makes the fill paler. */
  function path(lines, { stroke, fill, tint = 1, weight = 0.5, isClosed = true }) {
    if (fill) put("rg", ...channelsOf(fill).map((channel) => 1 - (1 - channel) * tint));
    if (stroke) put("RG", ...channelsOf(stroke));
    put("w", weight);
    for (const line of lines) {
      line.forEach(({ x, y }, index) => put(index === 0 ? "m" : "l", x, paper.height - y));
      if (isClosed) put("h");
    }
    put(fill ? (stroke ? "B*" : "f*") : "S");
  }

  function box({ left, top, width, height }, style) {
    const [right, bottom] = [left + width, top + height];
    path([[left, right, right, left].map((x, index) => ({ x, y: index < 2 ? top : bottom }))], style);
  }

  /** Writes one line whose middle is at `y`. `align` is the share of it that lies before `x`; `angle` turns it clockwise. */
  function text(words, { x, y }, { size, isBold, color = INK.text, align = 0, angle = 0 }) {
    const pieces = shape(words, isBold);
    const [cos, sin] = [Math.cos(angle), -Math.sin(angle)];
    let pen = -align * widthOf(pieces, 1);

    function show(face, codes, along, above = 0) {
      if (!fontNames.has(face)) fontNames.set(face, page.node.newFontDictionary("Font", face.ref));
      const [dx, dy] = [along * size, (above - BASELINE) * size];
      put("Tf", fontNames.get(face), size);
      put("Tm", cos, sin, -sin, cos, x + dx * cos - dy * sin, paper.height - y + dx * sin + dy * cos);
      put("Tj", `<${codes}>`);
    }

    put("rg", ...channelsOf(color));
    put("BT");
    for (let index = 0; index < pieces.length;) {
      const first = pieces[index];
      const run = [pieces[index++]];
      while (first.isPlain && pieces[index]?.isPlain && pieces[index].face === first.face) run.push(pieces[index++]);
      if (first.isPlain) show(first.face, run.map(({ glyphs }) => glyphs[0].code).join(""), pen);
      else {
        // Shaping joins and reorders letters, so the word itself goes along for copying and searching.
        put("BDC", "/Span", pdf.context.obj({ ActualText: PDFHexString.fromText(first.text) }).toString());
        for (const glyph of first.glyphs) show(first.face, glyph.code, pen + glyph.x, glyph.y);
        put("EMC");
      }
      pen += widthOf(run, 1);
    }
    put("ET");
  }

  return { path, box, text, line: (from, to, style) => path([[from, to]], { ...style, isClosed: false }) };
}
