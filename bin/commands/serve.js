import { readConfig } from "../../server/config.js";
import { clearStaging } from "../../server/sources/store.js";
import { prepareCachedDatabases } from "../../server/world/cachedDatabase.js";
import { GAZETTEER, TOWNS, WORLD_MAP } from "../../server/world/databases.js";
import { offerFirstDownloads, printMissingData } from "../firstStart.js";

export default async function serve() {
  const config = readConfig();
  try {
    clearStaging(config.dataDir);
  } catch (error) {
    console.error(`Could not remove what a killed import left: ${error.message}`);
  }
  await offerFirstDownloads(config);
  // On a first start, the world is indexed while the backend's code loads.
  const [{ createApp }] = await Promise.all([
    import("../../server/http/app.js"),
    prepareCachedDatabases(config.dataDir, [TOWNS, GAZETTEER, WORLD_MAP]),
  ]);
  const app = await createApp(config);
  try {
    const address = await app.listen({ host: config.host, port: config.port });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
    console.log(`Map Explorer is running at ${address}`);
    printMissingData(config);
  } catch (error) {
    await app.close();
    throw error;
  }
}
