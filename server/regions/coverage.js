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

/** Gives `covers(point)`: whether there is data in the point's cell, of about 2 km, or in one beside it. */
export function openCoverage(db) {
  const near = db.prepare("SELECT 1 FROM coverage WHERE x IN (@x - 1, @x, @x + 1) AND y BETWEEN @y - 1 AND @y + 1");
  return ({ lat, lng }) => near.get({ x: cellOf(lng), y: cellOf(lat) }) !== undefined;
}
