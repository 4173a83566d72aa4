import { Parser } from "htmlparser2";
import { FileRefusal, refuseTooDeep } from "../../refusal.js";
import { textChunks } from "../text.js";
import { createGpxReader } from "./gpx.js";
import { createKmlReader } from "./kml.js";
import { refusalOfRoot } from "./otherFormats.js";

const AMPERSAND = 0x26;
const READERS = new Map([
  ["gpx", createGpxReader],
  ...["kml", "document", "folder", "placemark"].map((root) => [root, createKmlReader]),
]);

// Real files use old, missing and undeclared namespaces, so only a tag's local name counts.
const localName = (tag) => tag.slice(tag.indexOf(":") + 1).toLowerCase();

/**
 * Streams KML or GPX. A format's reader has `open(name, attributes, parent)`, which returns true to ask for the
 * element's text, and `close(name, text, parent)`.
 */
export function* readXml(bytes) {
  const items = [];
  const path = [];
  let reader;
  let text = "";
  let textDepth = 0;
  let openedAt;

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = localName(tag);
        openedAt = parser.endIndex;
        reader ??= READERS.get(name)?.((item) => items.push(item));
        if (!reader) throw refusalOfRoot(name);
        const parent = path[path.length - 1];
        refuseTooDeep(path.push(name));
        // Markup inside a wanted text, such as HTML in a description, only parts its words.
        if (textDepth > 0) text += " ";
        else if (reader.open(name, attributes, parent)) textDepth = path.length;
      },
      ontext(piece) {
        if (textDepth > 0) text += piece;
      },
      onclosetag(_tag, isImplied) {
        const isInsideText = textDepth > 0 && path.length > textDepth;
        const name = path.pop();
        if (isInsideText) return;
        // A self-closed tag ends where it starts. Any other end that the parser has to guess could lose a shape.
        if (isImplied && parser.endIndex !== openedAt) throw new FileRefusal("damaged");
        reader.close(name, text, path[path.length - 1]);
        text = "";
        textDepth = 0;
      },
    },
    // With no entities to look for, the parser leaps over text instead of stepping through it.
    { xmlMode: true, decodeEntities: bytes.includes(AMPERSAND) },
  );

  for (const chunk of textChunks(bytes)) {
    parser.write(chunk.text);
    yield* items.splice(0);
    yield { progress: chunk.progress };
  }
  if (path.length > 0 || !reader) throw new FileRefusal("damaged");
}
