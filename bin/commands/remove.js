import { readConfig } from "../../server/config.js";
import { removeSource } from "../../server/sources/store.js";
import { UserError } from "../../server/UserError.js";

export default function remove(name) {
  if (!removeSource(readConfig().dataDir, name)) {
    throw new UserError(`Nothing called "${name}" was added. "map-explorer list" shows the names.`);
  }
  console.log(`Removed ${name}`);
}
