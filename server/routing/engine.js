// Valhalla, the routing engine. It has binaries only for Linux and Apple silicon, and is an optional dependency.
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);
const PACKAGE = "@valhallajs/valhallajs";
const MEGABYTE = 1024 * 1024;
// By default the engine starts from a road up to 35 km away, which makes up routes for places outside the extract.
const ROAD_REACH_M = 1000;

export const GRAPH_FOLDER = "graph";
export const COSTINGS = { drive: "auto", walk: "pedestrian" };

export const UNITS = { metric: "kilometers", imperial: "miles" };

const locationAt = ({ lat, lng }, heading) => ({
  lat,
  lon: lng,
  search_cutoff: ROAD_REACH_M,
  ...(heading !== undefined && { heading: Math.round(heading) % 360 }),
});

export const engineQuery = ({ origin, dest, mode, lang, heading, units }) => ({
  // A walker can turn on the spot.
  locations: [locationAt(origin, mode === "drive" ? heading : undefined), locationAt(dest)],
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
