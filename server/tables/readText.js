import fs from "node:fs";
import path from "node:path";
import { textChunks } from "../../src/utils/files/read/text.js";
import { FileRefusal } from "../../src/utils/files/refusal.js";
import { UserError } from "../UserError.js";

/** The text of a file of at most `maxMegabytes`, in UTF-8 or in the UTF-16 that its byte-order mark states. */
export function readText(file, maxMegabytes) {
  const name = path.basename(file);
  if (fs.statSync(file).size > maxMegabytes * 1e6)
    throw new UserError(`${name} is over the limit of ${maxMegabytes} MB.`);
  // A spreadsheet's plain "CSV" is in its system's code page, and the same byte is ü in Germany and ь in Russia.
  const refusal = new UserError(
    `${name} is not UTF-8 text, and does not say what it is. Save it as UTF-8 (in a spreadsheet, as "CSV UTF-8").`,
  );
  try {
    const text = Array.from(textChunks(fs.readFileSync(file)), (chunk) => chunk.text).join("");
    if (text.includes("\0")) throw refusal;
    return text;
  } catch (error) {
    throw error instanceof FileRefusal ? refusal : error;
  }
}
