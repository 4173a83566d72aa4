import common from "./common.json";
import units from "./units.json";
import map from "./map.json";
import places from "./places.json";
import measure from "./measure.json";
import saved from "./saved.json";
import files from "./files.json";
import billing from "./billing.json";
import settings from "./settings.json";
import webcams from "./webcams.json";
import globe from "./globe.json";
import panoramas from "./panoramas.json";
import directions from "./directions.json";
import gps from "./gps.json";

export default {
  common,
  units,
  map,
  places,
  measure,
  saved,
  files,
  billing,
  settings,
  webcams,
  globe,
  panoramas,
  directions,
  gps,
};
