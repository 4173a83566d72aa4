// Sample Shapefiles, made with the app's own writer.
import { strToU8 } from "fflate";
import { writeDbf } from "../src/utils/files/write/shapefile/dbf.js";
import { POLYGON, writeShp } from "../src/utils/files/write/shapefile/shp.js";

export const UTM_32_PRJ =
  'PROJCS["ETRS_1989_UTM_Zone_32N",GEOGCS["GCS_ETRS_1989",DATUM["D_ETRS_1989",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",9.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

/** A closed, clockwise square in Jutland, in UTM zone 32, `east` and `north` metres from the others' corner. */
export const gridSquare = (side, east = 0, north = east) =>
  [
    [0, 0],
    [0, side],
    [side, side],
    [side, 0],
    [0, 0],
  ].map(([x, y]) => [554_700 + east + x, 6_258_000 + north + y]);

/** The bytes of a layer's files, by extension. `shapes` are lists of rings, and `names` name them. */
export const sampleLayer = (
  shapes = [[gridSquare(100)]],
  names = shapes.map((_, index) => `Field ${index + 1}`),
  type = POLYGON,
) => ({
  ...writeShp(type, shapes),
  dbf: writeDbf([{ key: "name", values: names }]),
  prj: strToU8(UTM_32_PRJ),
  cpg: strToU8("UTF-8"),
});

/** A layer's files by name, less those that are undefined. */
export const layerFiles = (layer, stem = "fields") =>
  Object.fromEntries(
    Object.entries(layer).flatMap(([extension, bytes]) => (bytes ? [[`${stem}.${extension}`, bytes]] : [])),
  );
