import { readConfig } from "../../server/config.js";
import { addSource } from "../../server/sources/add.js";
import { namesFor } from "../../server/sources/names.js";
import { printAdded, withProgress } from "../report.js";

export default async function add(input, { name }) {
  const source = await withProgress((progress) => addSource(readConfig(), input, { name, progress }));
  printAdded(source);
  const [plainName] = namesFor(source.origin);
  if (!name && source.name !== plainName)
    console.log(
      `A different ${plainName} was added earlier, so this one has a longer name. Use --name to replace one.`,
    );
}
