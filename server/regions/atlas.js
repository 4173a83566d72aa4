import { keepSourcesOpen } from "../sources/watch.js";
import { openGazetteer } from "../world/gazetteer/gazetteer.js";
import { openTowns } from "../world/towns.js";
import { openRegion } from "./region.js";

/** All that the backend knows of places: the world's `towns` and `gazetteer`, and the added `regions` of this moment. */
export function openAtlas(app) {
  const { dataDir } = app.config;
  const atlas = { regions: [], towns: openTowns(dataDir), gazetteer: openGazetteer(dataDir) };
  // Where regions overlap, the one added last comes first and wins.
  keepSourcesOpen(app, "region", openRegion, (opened) => {
    atlas.regions = opened.sort((a, b) => b.addedAt.localeCompare(a.addedAt));
  });
  app.addHook("onClose", async () => {
    atlas.towns.close();
    atlas.gazetteer.close();
  });
  return atlas;
}
