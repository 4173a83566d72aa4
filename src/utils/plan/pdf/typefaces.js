// Turns text into glyphs. Each letter, or Hindi word, is shaped once for the whole document.
import { create, registerFormat, registerShaper } from "fontkit/core";
import { TTFFont } from "fontkit/formats/TTFFont";
import { IndicShaper } from "fontkit/shapers/IndicShaper";
import { PLAN_FONTS } from "../fonts.js";

registerFormat(TTFFont);
registerShaper(IndicShaper);

const PIECE = /[\u0900-\u097f][\u0900-\u097f\u200c\u200d]*|[^][\u0300-\u036f]*/gu;
const NO_SUCH_LETTER = "□";

/** The parts of a text that are never split. */
const piecesOf = (text) =>
  text
    .normalize()
    .replace(/[\0-\x1f\x7f]/g, " ")
    .match(PIECE) ?? [];

/** The pieces' glyphs as `{ code, x, y }`, in ems. pdf-lib would ignore where the font puts a mark. */
function glyphsOf(text, { font, embedded }) {
  const { positions } = font.layout(text);
  const codes = embedded.encodeText(text).asString().match(/.{4}/g) ?? [];
  let width = 0;
  const glyphs = positions.map(({ xAdvance, xOffset, yOffset }, index) => {
    const glyph = { code: codes[index], x: width + xOffset / font.unitsPerEm, y: yOffset / font.unitsPerEm };
    width += xAdvance / font.unitsPerEm;
    return glyph;
  });
  return { glyphs, width };
}

/**
 * Embeds the fonts that `allText` needs in `pdf`. Resolves to `shape(text, isBold)`, which gives the text's pieces as
 * { text, face, glyphs, width, isPlain }. A plain piece is one glyph that reads back as its own letter.
 */
export async function loadTypefaces(pdf, allText, loadFont) {
  pdf.registerFontkit({ create });
  const families = Object.keys(PLAN_FONTS).filter((family) => PLAN_FONTS[family].letters?.test(allText) ?? true);
  const files = await Promise.all(families.map((family) => loadFont(family)));
  const faces = [];
  for (const [index, bytes] of files.entries()) {
    // Phones cannot decode a font's own name.
    const customName = `PLAN${"ABCDE"[index].repeat(2)}+${families[index]}`;
    faces.push({ font: create(bytes), embedded: await pdf.embedFont(bytes, { subset: true, customName }) });
  }
  const [regular, bold, ...others] = faces;
  // The Korean font has Chinese characters too, but in their Korean forms.
  others.reverse();

  function shaperFor(inter) {
    const known = new Map();
    return (text) => {
      if (!known.has(text)) {
        const face = [inter, ...others].find(({ font }) => font.hasGlyphForCodePoint(text.codePointAt(0)));
        const run = glyphsOf(face ? text : NO_SUCH_LETTER, face ?? inter);
        const isPlain = Boolean(face) && text.length === 1 && run.glyphs.length === 1;
        known.set(text, { text, face: (face ?? inter).embedded, ...run, isPlain });
      }
      return known.get(text);
    };
  }

  const shapers = [regular, bold].map(shaperFor);
  return (text, isBold = false) => piecesOf(text).map(shapers[Number(isBold)]);
}
