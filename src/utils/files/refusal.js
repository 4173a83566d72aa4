export const MAX_FILE_MB = 25;
export const MAX_BACKUP_MB = 200;
export const MAX_SHAPE_POINTS = 50_000;
const MAX_SHAPES = 50_000;
const MAX_ROWS = 250_000;
const MAX_DEPTH = 200;

/** The formats that are read, for a refusal to list. */
export const READ_FORMATS = "Shapefile, GeoJSON, KML, KMZ, GPX, CSV, XLSX, ZIP, GZIP";

/** A file that cannot be used. `reason` is a key of `files.refused`, and `details` fill in that message. */
export class FileRefusal extends Error {
  constructor(reason, details = {}) {
    super(`The file was refused: ${reason}`);
    this.reason = reason;
    this.details = details;
  }
}

export function refuseAbove(limitMb, byteCount) {
  if (byteCount > limitMb * 2 ** 20) throw new FileRefusal("tooLarge", { limit: limitMb });
}

export function refuseTooMany(shapeCount) {
  if (shapeCount > MAX_SHAPES) throw new FileRefusal("tooManyShapes", { limit: MAX_SHAPES });
}

export function refuseTooManyRows(rowCount) {
  if (rowCount > MAX_ROWS) throw new FileRefusal("tooManyRows", { limit: MAX_ROWS });
}

export function refuseTooDeep(depth) {
  if (depth > MAX_DEPTH) throw new FileRefusal("tooDeep", { limit: MAX_DEPTH });
}
