// A day of rewind in moments: cameras whose grey tells the round, and the recorder on times of the caller's own.
import sharp from "sharp";
import { createPoliteClient } from "../net/politeClient.js";
import { NEVER_CHECKED } from "../webcams/checker/verdicts.js";
import { openFrameStore } from "../webcams/rewind/frameStore.js";
import { createRecorder, ROUND_MS } from "../webcams/rewind/recorder.js";
import { catalogueIn } from "./cameraCatalogue.js";

export const greyAt = (time) => 3 * (Math.floor(time / ROUND_MS) % 80);

/** Runs `rounds` that end a round ago, for cameras of `server` named as their titles, `watched` in that order. */
export async function recordRounds(server, config, { rounds, watched, bytes = 2000 }) {
  const [catalogue, store, client] = [catalogueIn(config), openFrameStore(config.dataDir), createPoliteClient(config)];
  const record = createRecorder({ client, store, config });
  let now = Date.now() - rounds * ROUND_MS;
  async function send(_request, response) {
    const background = Array(3).fill(greyAt(now)).join();
    const picture = sharp({ create: { width: 64, height: 36, channels: 3, background: `rgb(${background})` } });
    response.end(Buffer.concat([await picture.jpeg().toBuffer()], bytes));
  }
  for (const {
    id,
    isVideo,
    record: { title },
  } of catalogue.cameras) {
    if (!isVideo) server.intercept(title, send);
    catalogue.setCheck(id, { ...NEVER_CHECKED, isLive: true, checkedAt: now });
    if (watched.includes(title)) await store.noteWatched(id, now + watched.indexOf(title));
  }
  for (let round = 0; round < rounds; round++, now += ROUND_MS) await record(catalogue, now);
  await client.close();
}
