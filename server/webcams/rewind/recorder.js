// Takes one frame a round from the cameras watched most recently, as far as the budget and the disk go.
import { PRIORITY } from "../../net/priority.js";
import { renderPicture } from "../pictures/render.js";
import { KEPT_MS } from "./frameStore.js";
import { mayKeepFrames } from "./permission.js";

export const ROUND_MS = 20 * 60_000;
// Of the daily budget. Checks matter more, and need the rest.
const BUDGET_SHARE = 0.15;
const INTEREST_MS = 7 * KEPT_MS;
const FRAME = { width: 2400, height: 720, fit: "inside", priority: PRIORITY.routine };

/** Returns `record(catalogue, now)`, which runs one round. */
export function createRecorder({ client, store, config: { dailyBudgetBytes, rewindBytes } }) {
  const roundBytes = (dailyBudgetBytes * BUDGET_SHARE * ROUND_MS) / KEPT_MS;
  let allowance = 0;
  const counting = {
    get: (url, options, digest = (answer) => answer) =>
      client.get(url, options, (answer) => {
        allowance -= answer.bytes.length;
        return digest(answer);
      }),
  };

  /** The watched cameras, latest first, and then those whose list asks for it. Forgets all others. */
  async function chosenFrom({ cameras, byId }, now) {
    const watched = [];
    for (const id of await store.ids()) {
      const [camera, at] = [byId.get(id), await store.watchedAt(id)];
      const isAllowed = camera && mayKeepFrames(camera);
      if (isAllowed && now - at < INTEREST_MS) watched.push({ camera, at });
      else if (!(isAllowed && camera.record.keepsFrames)) await store.remove(id);
    }
    const listed = cameras.filter((camera) => camera.record.keepsFrames && mayKeepFrames(camera));
    return new Set([...watched.sort((a, b) => b.at - a.at).map(({ camera }) => camera), ...listed]);
  }

  async function addFrame(camera, now) {
    const last = (await store.times(camera.id, now)).at(-1);
    if (now - last < ROUND_MS / 2) return;
    // A list's poster is no picture of this moment.
    const bytes = await renderPicture(counting, { ...camera, record: { url: camera.record.url } }, FRAME);
    if (!bytes || (last && (await store.read(camera.id, last))?.equals(bytes))) return;
    // A first picture may have stood for hours.
    await store.add(camera.id, last ? now : Math.min(camera.check.changedAt ?? now, now), bytes);
  }

  return async function record(catalogue, now) {
    allowance = Math.min(allowance + roundBytes, roundBytes);
    let room = rewindBytes;
    for (const camera of await chosenFrom(catalogue, now)) {
      if (allowance > 0 && room > 0 && camera.check?.isLive) await addFrame(camera, now);
      room -= await store.trim(camera.id, now, room);
    }
  };
}
