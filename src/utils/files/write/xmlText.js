const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "\r": "&#13;" };

export const XML_HEADER = '<?xml version="1.0" encoding="UTF-8"?>';

/** Text that stays text in XML or HTML. Control characters go, since XML has no way to write them. */
export const escapeMarkup = (text) =>
  String(text)
    .replace(/[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g, "")
    .replace(/[&<>"\r]/g, (character) => ESCAPES[character]);

export const quoted = (text) => `"${escapeMarkup(text)}"`;

/** An element around a text, or nothing for an empty one. */
export const element = (tag, text, attributes = "") =>
  text === "" ? "" : `<${tag}${attributes}>${escapeMarkup(text)}</${tag}>`;
