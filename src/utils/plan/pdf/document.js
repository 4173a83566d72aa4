import { PDFDocument, PrintScaling } from "@cantoo/pdf-lib";
import { addPage, widthOf } from "./page.js";
import { loadTypefaces } from "./typefaces.js";

export const POINTS_PER_MM = 72 / 25.4;
const PAPERS = { a4: { width: 595.276, height: 841.89 }, letter: { width: 612, height: 792 } };
const MARGIN = 40;
const FOOTER = 26;

/** Breaks at spaces, and inside a word only where that is too long for a line, as Japanese is. */
function wrap(pieces, room) {
  const lines = [];
  let start = 0;
  let afterSpace = 0;
  let width = 0;
  pieces.forEach((piece, index) => {
    if (width + piece.width > room && index > start && piece.text !== " ") {
      const end = afterSpace > start ? afterSpace : index;
      lines.push(pieces.slice(start, end));
      start = end;
      width = widthOf(pieces.slice(start, index), 1);
    }
    width += piece.width;
    if (piece.text === " ") afterSpace = index + 1;
  });
  return [...lines, pieces.slice(start)].map((line) => line.reduce((all, { text }) => all + text, "").trimEnd());
}

/** A PDF that is filled from the top down: `page` is the one in hand, and `y` is how far it is full. */
export async function createDocument({ title, paper: paperName, language, allText, loadFont }) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator("Map Explorer");
  pdf.setLanguage(language);
  // "Fit to page" would spoil the scale.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const shape = await loadTypefaces(pdf, allText, loadFont);
  const paper = PAPERS[paperName];

  const document = {
    left: MARGIN,
    top: MARGIN,
    width: paper.width - 2 * MARGIN,
    bottom: paper.height - MARGIN - FOOTER,
    pages: [],
    measure: (text, { size, isBold }) => widthOf(shape(text, isBold), size),
    wrap: (text, width, { size, isBold }) =>
      text.split("\n").flatMap((line) => wrap(shape(line, isBold), width / size + 1e-6)),
    turnPage() {
      document.page = addPage(pdf, paper, shape);
      document.pages.push(document.page);
      document.y = MARGIN;
    },
    /** Turns the page unless `height` still fits on it, and says whether it did. */
    makeRoom(height) {
      const isFull = document.y + height > document.bottom;
      if (isFull) document.turnPage();
      return isFull;
    },
    paragraph(text, style) {
      const leading = style.size * 1.4;
      for (const line of document.wrap(text, document.width, style)) {
        document.makeRoom(leading);
        document.page.text(line, { x: MARGIN, y: document.y + leading / 2 }, style);
        document.y += leading;
      }
    },
    save: () => pdf.save({ objectsPerTick: Infinity }),
  };
  return document;
}
