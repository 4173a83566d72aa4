import SEA_LEVEL from "../../../generated/seaLevel.json";

function interpolate(values, place, read = (value) => value) {
  const index = Math.min(Math.floor(place), values.length - 2);
  const [before, after] = [read(values[index]), read(values[index + 1])];
  return before + (after - before) * (place - index);
}

/** A fix's height above sea level, or null. Android measures from the ellipsoid, which is up to 107 m from it. */
export function altitudeOf({ lat, lng, altitudeM }) {
  if (altitudeM === null) return null;
  return altitudeM - interpolate(SEA_LEVEL, lat + 90, (row) => interpolate(row, lng + 180));
}
