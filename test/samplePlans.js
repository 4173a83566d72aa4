import { pointAt } from "../src/utils/geo/geodesic.js";
import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "./sampleMeasurements.js";

/** So many sample fields in a square block, every fifth of them too small for its own number. */
export function blockOfFields(count, names = ["Field"]) {
  const columns = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) => {
    const corner = pointAt(pointAt(SAMPLE_ORIGIN, 0, 200 * Math.floor(index / columns)), 90, 200 * (index % columns));
    const name = `${names[index % names.length]} ${index + 1}`;
    return sampleMeasurement({ id: `field-${index}`, name, points: squareAt(corner, index % 5 === 4 ? 15 : 190) });
  });
}
