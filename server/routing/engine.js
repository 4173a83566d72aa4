// Valhalla, the routing engine. It has binaries only for Linux and Apple silicon, and is an optional dependency.
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);
const PACKAGE = "@valhallajs/valhallajs";
const MEGABYTE = 1024 * 1024;
// By default the engine starts from a road up to 35 km away, which makes up routes for places outside the extract.
// A destination that the extract maps, such as a peak, may lie further off: the app says how far short the road ends.
const REACH_M = { usual: 1000, mapped: 5000 };

export const GRAPH_FOLDER = "graph";
export const COSTINGS = { drive: "auto", walk: "pedestrian" };

export const UNITS = { metric: "kilometers", imperial: "miles" };

const locationAt = ({ lat, lng }, reachM, heading) => ({
  lat,
  lon: lng,
  search_cutoff: reachM,
  ...(heading !== undefined && { heading: Math.round(heading) % 360 }),
});

export const engineQuery = ({ origin, dest, isDestMapped, mode, lang, heading, units }) => ({
  // A walker can turn on the spot.
  locations: [
    locationAt(origin, REACH_M.usual, mode === "drive" ? heading : undefined),
    locationAt(dest, isDestMapped ? REACH_M.mapped : REACH_M.usual),
  ],
  units: UNITS[units],
  costing: COSTINGS[mode],
  alternates: 2,
  language: lang,
});

/** `{ Actor, toolsDir }`, or null where the engine does not run. */
export function loadEngine() {
  try {
    const toolsDir = path.join(path.dirname(require.resolve(PACKAGE)), process.platform, process.arch);
    return { Actor: require(PACKAGE).Actor, toolsDir };
  } catch {
    return null;
  }
}

/** The settings for the graph in a region's folder. */
export function engineConfig(directory) {
  // What the engine's `valhalla_build_config` prints, less its paths. That script needs Python, so it is not run here.
  const defaults = require("./valhallaDefaults.json");
  return {
    ...defaults,
    logging: { type: "" },
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: path.join(directory, GRAPH_FOLDER),
      include_bicycle: false,
      // This table grows as needed. The default, sized for the planet, takes 500 MB for a village.
      id_table_size: 1_000_000,
      // Each of the engine's threads keeps a cache of its own.
      max_cache_size: 128 * MEGABYTE,
    },
    // The defaults set hundreds of megabytes aside for each thread before the first route.
    thor: {
      ...defaults.thor,
      max_reserved_labels_count_astar: 100_000,
      max_reserved_labels_count_bidir_astar: 100_000,
    },
  };
}
