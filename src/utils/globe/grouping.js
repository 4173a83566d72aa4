const AXIS_CELLS = 1024;

/**
 * Groups unit vectors, earlier ones first: each joins the nearest leader within the chord `reach`, or becomes a leader.
 * So leaders are at least `reach` apart. Returns the groups, each with its leader first.
 * Map clusterers work in Web Mercator, where equal distances on a globe differ fivefold between Kenya and Svalbard.
 */
export function groupVectors(vectors, reach) {
  // In cells this wide, all that is within reach lies in the eight cells around the nearest corner.
  const cellsPerUnit = Math.min(0.5 / reach, AXIS_CELLS / 2 - 2);
  const cellOf = (value, shift) => Math.floor((value + 1) * cellsPerUnit + shift);
  const keyOf = ({ x, y, z }, shift) =>
    (cellOf(x, shift) * AXIS_CELLS + cellOf(y, shift)) * AXIS_CELLS + cellOf(z, shift);
  const around = [0, 1].flatMap((x) => [0, 1].flatMap((y) => [0, 1].map((z) => (x * AXIS_CELLS + y) * AXIS_CELLS + z)));
  const cells = new Map();
  const groups = [];

  for (const vector of vectors) {
    const corner = keyOf(vector, 0.5);
    let nearest = null;
    let nearestSquare = reach * reach;
    for (let side = 0; side < around.length; side++) {
      for (let entry = cells.get(corner + around[side]); entry; entry = entry.next) {
        const leader = entry.group[0];
        const square = (leader.x - vector.x) ** 2 + (leader.y - vector.y) ** 2 + (leader.z - vector.z) ** 2;
        if (square >= nearestSquare) continue;
        nearest = entry.group;
        nearestSquare = square;
      }
    }
    if (nearest) {
      nearest.push(vector);
    } else {
      const key = keyOf(vector, 1);
      const group = [vector];
      groups.push(group);
      cells.set(key, { group, next: cells.get(key) });
    }
  }
  return groups;
}
