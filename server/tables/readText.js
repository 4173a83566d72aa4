import fs from "node:fs";
import path from "node:path";
import { textChunks } from "../../src/utils/files/read/text.js";
import { FileRefusal } from "../../src/utils/files/refusal.js";
import { UserError } from "../UserError.js";

/** The text of a file of at most `maxMegabytes`, in the encoding that it states or else in the likeliest. */
export function readText(file, maxMegabytes) {
  const name = path.basename(file);
  if (fs.statSync(file).size > maxMegabytes * 1e6)
    throw new UserError(`${name} is over the limit of ${maxMegabytes} MB.`);
  const refusal = new UserError(`${name} is not UTF-8 or other text that can be read. Save it as "CSV UTF-8".`);
  try {
    const text = Array.from(textChunks(fs.readFileSync(file)), (chunk) => chunk.text).join("");
    if (text.includes("\0")) throw refusal;
    return text;
  } catch (error) {
    throw error instanceof FileRefusal ? refusal : error;
  }
}
