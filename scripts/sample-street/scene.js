// A drawn street that runs north: x is metres east, y north and z up. Colours are [red, green, blue].
const ROAD_HALF_M = 3.6;
const WALL_M = 6.5;
const HOUSE_M = 8;
const STREET = { south: -24, north: 72 };
const STOREY_M = 3.2;

const WALLS = [
  [233, 196, 140],
  [214, 128, 104],
  [240, 228, 205],
  [142, 178, 190],
  [226, 170, 160],
  [170, 190, 150],
  [238, 208, 120],
];
const SHUTTERS = [
  [60, 110, 100],
  [70, 90, 140],
  [130, 70, 60],
];

const mix = (a, b, share) => a.map((value, index) => value + (b[index] - value) * Math.max(0, Math.min(1, share)));
const shade = (color, light) => color.map((value) => value * light);
const within = (value, period) => ((value % period) + period) % period;
const pick = (list, seed) => list[within(seed * 5 + Math.floor(seed / 3), list.length)];

function sky([x, y, z]) {
  const bearing = Math.atan2(x, y);
  const ridge = 0.07 + 0.03 * Math.sin(bearing * 7 + 1) + 0.012 * Math.sin(bearing * 23);
  if (z < ridge * 0.45) return [126, 164, 132];
  if (z < ridge + (y > 0 ? 0.06 : 0)) return [150, 172, 200];
  const [u, v] = [x / (z + 0.25), y / (z + 0.25)];
  const cloud = Math.sin(u * 3 + Math.sin(v * 4)) * Math.sin(v * 2.3 + Math.cos(u * 5) * 0.6);
  return mix(mix([206, 228, 246], [74, 140, 222], z * 1.3), [255, 255, 255], (cloud - 0.55) * 2.5);
}

function ground(x, y) {
  const side = Math.abs(x);
  const light = x < -2.2 && y > STREET.south && y < STREET.north ? 0.8 : 1;
  if (side > WALL_M) return [132, 172, 104];
  if (side > ROAD_HALF_M + 0.25)
    return shade([206, 198, 186], light * (within(y, 1.2) < 0.04 || within(side, 1.2) < 0.04 ? 0.88 : 1));
  if (side > ROAD_HALF_M) return shade([228, 224, 216], light);
  const isCrossing = Math.abs(y - 30) < 1.6 && within(x + 0.25, 1) < 0.5;
  const isDash = side < 0.07 && within(y - 2, 6) < 2.5 && Math.abs(y - 30) > 3;
  return shade(isCrossing || isDash ? [238, 238, 230] : [104, 108, 116], light);
}

function facade(seed, along, z, heightM) {
  const wall = pick(WALLS, seed);
  if (z > heightM - 0.35) return [168, 84, 62];
  if (z > heightM - 0.7 || along < 0.08) return shade(wall, 0.82);
  const across = Math.abs(within(along, HOUSE_M / 3) - HOUSE_M / 6);
  const up = within(z, STOREY_M);
  const isDoor = z < 2.4 && Math.abs(along - HOUSE_M / 2) < 0.7;
  if (isDoor) return across < 0.58 && z < 2.28 ? pick(SHUTTERS, seed) : [246, 242, 232];
  if (z < 0.5) return shade(wall, 0.75);
  if (up < 1 || up > 2.5 || across > 0.9) return wall;
  if (across > 0.55) return shade(pick(SHUTTERS, seed), within(up, 0.15) < 0.04 ? 0.8 : 1);
  const isFrame = across > 0.48 || across < 0.03 || up < 1.07 || up > 2.43;
  return isFrame ? [246, 242, 232] : mix([58, 78, 104], [160, 196, 226], (up - 1) / 1.8);
}

/** The colour seen from `eye` along the unit vector `ray`. */
export function colorSeen(eye, ray) {
  const reach = (Math.sign(ray[0]) * WALL_M - eye[0]) / ray[0];
  const [y, z] = [eye[1] + ray[1] * reach, eye[2] + ray[2] * reach];
  if (z >= 0 && y > STREET.south && y < STREET.north) {
    const seed = Math.floor(y / HOUSE_M) + (ray[0] > 0 ? 40 : 17);
    const heightM = STOREY_M * pick([2, 3, 3, 2, 4], seed) + 0.6;
    if (z < heightM) return shade(facade(seed, within(y, HOUSE_M), z, heightM), ray[0] > 0 ? 1 : 0.86);
  }
  if (ray[2] >= 0) return sky(ray);
  const down = -eye[2] / ray[2];
  return mix(ground(eye[0] + ray[0] * down, eye[1] + ray[1] * down), [150, 178, 150], down / 500);
}
