// Clustering is done in a worker, and comes back as plain numbers. Only the levels that are looked at become objects.
import { cameraAt, MARKER_SPACING, radiusOfLevel, STANDING, TOP_LEVEL } from "./clusters.js";
import { groupVectors } from "./grouping.js";

// A row is the indexes of the leading and the best camera, how many are live, and the tally.
const ROW = 7;

function leafAt(markers, index) {
  const { x, y, z, category, standing } = cameraAt(markers, index);
  const tally = [0, 0, 0, 0];
  tally[category] = 1;
  return { x, y, z, index, leader: index, best: index, standing, count: 1, live: +(standing === STANDING.live), tally };
}

function merge(members) {
  const sum = { ...members[0], count: 0, live: 0, tally: [0, 0, 0, 0], members };
  for (const { count, live, tally, best, standing } of members) {
    sum.count += count;
    sum.live += live;
    for (let category = 0; category < tally.length; category++) sum.tally[category] += tally[category];
    if (standing > sum.standing) Object.assign(sum, { best, standing });
  }
  return sum;
}

/** For each level, its clusters' `rows` and the `parents` of what lies below. `markers` are `{ lat, lng, flags }`. */
export function buildTree(markers) {
  let nodes = markers.flags.map((_flags, index) => leafAt(markers, index));
  return Array.from({ length: TOP_LEVEL + 1 }, (_, level) => {
    const parents = new Int32Array(nodes.length);
    // The largest lead at the next level, which keeps a marker where most of its cameras are.
    nodes = groupVectors(nodes, MARKER_SPACING / radiusOfLevel(level))
      .map(merge)
      .sort((a, b) => b.count - a.count);
    const rows = new Int32Array(ROW * nodes.length);
    nodes.forEach((node, index) => {
      for (const member of node.members) parents[member.index] = index;
      rows.set([node.leader, node.best, node.live, ...node.tally], ROW * index);
      node.index = index;
    });
    return { rows, parents };
  });
}

/** The `{ cameras, levels }` of a tree. Each list is made when it is first read. */
export function readTree(markers, tree) {
  const [made, families] = [[], []];
  // Cameras lie below level 0.
  const nodesAt = (level) => (made[level + 1] ??= level < 0 ? readCameras() : readClusters(level));

  class Member {
    constructor(level, index, fields) {
      Object.assign(this, fields, { level, index });
    }
    get parent() {
      return this.level < TOP_LEVEL ? nodesAt(this.level + 1)[tree[this.level + 1].parents[this.index]] : null;
    }
    get members() {
      return this.level < 0 ? undefined : (families[this.level] ??= readFamilies(this.level))[this.index];
    }
  }

  const readCameras = () => markers.flags.map((_flags, index) => new Member(-1, index, cameraAt(markers, index)));

  const readClusters = (level) =>
    Array.from({ length: tree[level].rows.length / ROW }, (_, index) => {
      const [leader, best, live, ...tally] = tree[level].rows.subarray(ROW * index, ROW * (index + 1));
      const { x, y, z } = cameraAt(markers, leader);
      const count = tally.reduce((sum, share) => sum + share);
      return new Member(level, index, { x, y, z, count, live, tally, best: cameraAt(markers, best) });
    });

  function readFamilies(level) {
    const lists = nodesAt(level).map(() => []);
    nodesAt(level - 1).forEach((member, index) => lists[tree[level].parents[index]].push(member));
    return lists;
  }

  const levels = [];
  tree.forEach((_, level) => Object.defineProperty(levels, level, { enumerable: true, get: () => nodesAt(level) }));
  return {
    levels,
    get cameras() {
      return nodesAt(-1);
    },
  };
}
