// Where a region has data. Its bounding box would claim whole neighbouring countries, so it is a set of grid cells.
const CELLS_PER_DEGREE = 50;

const cellOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);

export function createCoverageWriter(db) {
  db.exec("CREATE TABLE coverage (x, y, PRIMARY KEY (x, y)) WITHOUT ROWID");
  const insert = db.prepare("INSERT OR IGNORE INTO coverage VALUES (?, ?)");
  let last = [];
  return function cover([lng, lat]) {
    const [x, y] = [cellOf(lng), cellOf(lat)];
    if (x !== last[0] || y !== last[1]) insert.run(x, y);
    last = [x, y];
  };
}

/** Gives `covers(point, margin = 1)`: whether there is data in the point's cell, of about 2 km, or, unless `margin` is 0, one beside it. */
export function openCoverage(db) {
  const near = db.prepare(
    "SELECT 1 FROM coverage WHERE x IN (@x - @margin, @x, @x + @margin) AND y BETWEEN @y - @margin AND @y + @margin",
  );
  return ({ lat, lng }, margin = 1) => near.get({ x: cellOf(lng), y: cellOf(lat), margin }) !== undefined;
}
