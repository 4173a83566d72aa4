import { readConfig } from "../../server/config.js";
import { createApp } from "../../server/http/app.js";
import { offerFirstDownloads } from "../firstStart.js";

export default async function serve() {
  const config = readConfig();
  await offerFirstDownloads(config);
  const app = await createApp(config);
  try {
    const address = await app.listen({ host: config.host, port: config.port });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
    console.log(`Map Explorer is running at ${address}`);
  } catch (error) {
    await app.close();
    throw error;
  }
}
