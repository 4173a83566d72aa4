import { fitName } from "../measurements/names.js";

// At four bytes a character, this stays under the 255 bytes that file systems allow.
const MAX_STEM_LENGTH = 60;

/** A file name that any system accepts, and that can name no other folder. */
export function safeFileName(title, extension) {
  const stem = fitName(title, MAX_STEM_LENGTH)
    .replace(/[\0-\x1f\x7f/\\:*?"<>|%#^[\]{}`\u202a-\u202e\u2066-\u2069]+/g, "-")
    .replace(/^[\s.-]+|[\s.-]+$/g, "");
  return `${stem || "map-explorer"}.${extension}`;
}

export const textFile = (title, text) => ({ name: safeFileName(title, "txt"), mimeType: "text/plain", text });
