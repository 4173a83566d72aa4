import { Parser } from "htmlparser2";

const LINE_TAGS = new Set(["br", "p", "div", "tr", "li", "h1", "h2", "h3"]);
const CELL_TAGS = new Set(["td", "th"]);
const HIDDEN_TAGS = new Set(["script", "style", "title"]);
// No text in XML can hold this character.
const CELL_START = "\0";

const tidy = (text) => text.replace(/\s+/g, " ").trim();

/** A KML description as `{ text, attributes }`. ArcGIS writes a feature's attributes there, as rows of two cells. */
export function readHtml(html) {
  if (!/[<&]/.test(html)) return { text: html.trim(), attributes: [] };
  let text = "";
  let isHidden = false;
  const isTable = /<table/i.test(html);
  new Parser({
    onopentagname(tag) {
      isHidden = HIDDEN_TAGS.has(tag);
      text += LINE_TAGS.has(tag) ? "\n" : CELL_TAGS.has(tag) ? CELL_START : "";
    },
    onclosetag(tag) {
      isHidden = false;
      if (tag === "table") text += "\n";
    },
    ontext: (piece) => (text += isHidden ? "" : isTable ? piece.replace(/\s+/g, " ") : piece),
  }).end(html);
  const rows = text.split("\n").map((line) => line.split(CELL_START).map(tidy));
  const isAttribute = (cells) => cells.length === 3 && cells[0] === "" && cells[1] !== "";
  const lines = rows.filter((cells) => !isAttribute(cells)).map((cells) => tidy(cells.join(" ")));
  return {
    text: lines.filter(Boolean).join("\n"),
    attributes: rows.filter(isAttribute).map((cells) => cells.slice(1)),
  };
}
