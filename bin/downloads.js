import { partsOf } from "../server/sources/offers.js";
import { causeOf } from "../server/UserError.js";
import { printAdded, withProgress } from "./report.js";

export const describeOffer = ({ title, parts }) => [`${title}:`, ...parts.map((part) => part.description)].join("\n  ");

/** Downloads and adds what `names` stand for. One that fails costs no other. Resolves to whether all were added. */
export async function getAll(config, names) {
  let isWhole = true;
  for (const { label, add } of names.flatMap(partsOf)) {
    try {
      printAdded(await withProgress((progress) => add(config, progress)));
    } catch (error) {
      console.error(`Could not add ${label}: ${causeOf(error) ?? error.stack}`);
      isWhole = false;
    }
  }
  return isWhole;
}
