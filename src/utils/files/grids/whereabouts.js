const KM_PER_DEGREE = 111.2;
const REACHES_DEGREES = [0.5, 2, 8];

/** Good to a few percent within a country, which is enough to rank places by. */
export const roughKm = (a, b) =>
  KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (((a.lng - b.lng + 540) % 360) - 180) * Math.cos((a.lat * Math.PI) / 180));

async function load() {
  const { LAND, TOWNS } = await import("./tables/places.js");
  const [rows, towns] = [LAND, TOWNS].map((table) => table.split("\n"));

  function isOnLand({ lat, lng }) {
    const cellsPerDegree = rows.length / 180;
    const runs = rows[Math.floor((90 - lat) * cellsPerDegree)]?.split(",") ?? [];
    let column = (lng + 180) * cellsPerDegree;
    return runs.findIndex((run) => (column -= run) < 0) % 2 === 1;
  }

  function firstNorthOf(lat) {
    let [low, high] = [0, towns.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (parseFloat(towns[middle]) < lat) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  const parsed = [];
  function townAt(index) {
    const [lat, lng, country, name] = towns[index].split("|");
    return { lat: Number(lat), lng: Number(lng), country, name };
  }

  /** `{ name, country, km }`, or undefined far out at sea. */
  function townNear(point) {
    for (const reach of REACHES_DEGREES) {
      let best = { km: reach * KM_PER_DEGREE };
      for (let index = firstNorthOf(point.lat - reach), end = firstNorthOf(point.lat + reach); index < end; index++) {
        const town = (parsed[index] ??= townAt(index));
        const km = roughKm(point, town);
        if (km < best.km) best = { name: town.name, country: town.country, km };
      }
      if (best.name) return best;
    }
    return undefined;
  }

  return { isOnLand, townNear };
}

let loaded;

/** Resolves to `{ isOnLand(point), townNear(point) }`. */
export const loadWhereabouts = async () => (loaded ??= await load());
