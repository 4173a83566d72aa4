import fs from "node:fs";
import path from "node:path";
import { UserError } from "../UserError.js";

/** The text of a UTF-8 file of at most `maxMegabytes`. */
export function readText(file, maxMegabytes) {
  const name = path.basename(file);
  if (fs.statSync(file).size > maxMegabytes * 1e6)
    throw new UserError(`${name} is over the limit of ${maxMegabytes} MB.`);
  const bytes = fs.readFileSync(file);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(`${name} is not UTF-8 text. Save it as UTF-8 (in a spreadsheet, as "CSV UTF-8").`);
  }
}
