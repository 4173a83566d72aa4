import { readConfig } from "../../server/config.js";
import { addSource } from "../../server/sources/add.js";
import { printAdded, withProgress } from "../report.js";

export default async function add(input, { name }) {
  printAdded(await withProgress((progress) => addSource(readConfig(), input, { name, progress })));
}
