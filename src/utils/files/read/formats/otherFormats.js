// Formats that people bring and that are not read, so that a refusal can name them.
import { FileRefusal } from "../../refusal.js";

const BY_START = [
  [/^SQLite format 3\0[^]{52}GP/, "GeoPackage"],
  [/^SQLite format 3/, "SQLite"],
  [/^[^]{8}\.FIT/, "Garmin FIT"],
  [/^%PDF/, "PDF"],
  [/^\xd0\xcf\x11\xe0/, "Excel 97–2003 (.xls)"],
  [/^AC10\d\d/, "AutoCAD DWG"],
  [/^\s*(999\s+.*\s+)?0\s+SECTION\s|^AutoCAD Binary DXF/, "AutoCAD DXF"],
  [/^version \d+\s+charset|^!table/i, "MapInfo"],
  [/^fgb\x03/, "FlatGeobuf"],
  [/^PAR1/, "Parquet"],
  [/^[^]{6}OSMHeader/, "OpenStreetMap PBF"],
  [/^\xff\xd8\xff/, "JPEG"],
  [/^\x89PNG/, "PNG"],
  [/^(II\*\0|MM\0\*)/, "TIFF"],
  [/^[^]{4}ftyp(hei|mif)/, "HEIC"],
  [/^7z\xbc\xaf/, "7-Zip"],
  [/^Rar!/, "RAR"],
  [/^[^]{257}ustar/, "TAR"],
];

const BY_ROOT_TAG = [
  [/^(featurecollection|.*member.*)$/, "GML"],
  [/^trainingcenterdatabase$/, "Garmin TCX"],
  [/^osm$/, "OpenStreetMap XML"],
  [/^iso11783/, "ISOXML"],
  [/^landxml$/, "LandXML"],
  [/^html$/, "HTML"],
  [/^svg$/, "SVG"],
  [/^/, "XML"],
];

const BY_PACKED_NAME = [
  [/^content\.xml$/, "OpenDocument"],
  [/^word\/document\.xml$/, "Word"],
  [/\.iwa$/, "Apple Numbers"],
  [/\.gdbtable$/i, "File Geodatabase"],
  [/\.gpkg$/i, "GeoPackage"],
  [/\.(tab|mif)$/i, "MapInfo"],
  [/\.dxf$/i, "AutoCAD DXF"],
  [/\.fit(\.gz)?$/i, "Garmin FIT"],
];

export const otherFormat = (format) => new FileRefusal(format ? "otherFormat" : "unknownFormat", { format });

/** `start` has a character for each of a file's first bytes. */
export function refuseOtherFormat(start) {
  const known = BY_START.find(([pattern]) => pattern.test(start));
  if (known) throw otherFormat(known[1]);
}

export const refusalOfRoot = (tag) => otherFormat(BY_ROOT_TAG.find(([pattern]) => pattern.test(tag))[1]);

export const formatOfPacked = (names) => BY_PACKED_NAME.find(([end]) => names.some((name) => end.test(name)))?.[1];
