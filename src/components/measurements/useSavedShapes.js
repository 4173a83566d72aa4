import { useMemo } from "react";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { useShown } from "../../state/saved/useShown";
import { shapeColor } from "../../theme/shapeColor";
import { footprintOf, isFewPoints, shapesInView, thinForZoom } from "../../utils/geo/footprint";
import { createViewport } from "../../utils/geo/viewport";

// Outlines reach past the edges, so that a pan finds them already drawn.
const OVERSCAN = 1.6;
// An outline smaller than this would hide under its own pin.
const SMALLEST_OUTLINE = 14;
const MOST_OUTLINES = 200;

const mapShapes = new WeakMap();

// The same object comes back for as long as it looks the same, which spares the map from drawing it again.
function mapShapeOf(measurement, zoom, isGlowing) {
  const { id, kind, points, holes, radiusM, bearings } = measurement;
  const level = isFewPoints(points) ? 0 : Math.ceil(zoom);
  const known = mapShapes.get(measurement);
  if (known?.level === level && known.isGlowing === isGlowing) return known;
  const color = shapeColor(measurement);
  const mapShape = { id, kind, points: thinForZoom(points, level), holes, radiusM, bearings, color, isGlowing, level };
  mapShapes.set(measurement, mapShape);
  return mapShape;
}

function nearestToCenter(measurements, viewpoint) {
  if (measurements.length <= MOST_OUTLINES) return measurements;
  const { project, worldSize } = createViewport({ ...viewpoint, width: 0, height: 0 });
  const gapOf = (measurement) => {
    const { middle, extent } = footprintOf(measurement);
    const { x, y } = project(middle);
    return Math.hypot(x, y) - (extent * worldSize) / 2;
  };
  return measurements
    .map((measurement) => ({ measurement, gap: gapOf(measurement) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_OUTLINES)
    .map(({ measurement }) => measurement);
}

/** The saved measurements to draw on a map of `size`: `shapes` for MapSurface, and the records that are `inView`. */
export function useSavedShapes(viewpoint, { width, height }, glowingId) {
  const measurements = useShown(
    useMeasurementsStore((state) => state.measurements),
    glowingId,
  );
  return useMemo(() => {
    const around = { width: width * OVERSCAN, height: height * OVERSCAN };
    const near = shapesInView(measurements, viewpoint, around);
    const drawn = nearestToCenter(shapesInView(near, viewpoint, around, SMALLEST_OUTLINE), viewpoint);
    return {
      shapes: drawn.map((measurement) => mapShapeOf(measurement, viewpoint.zoom, measurement.id === glowingId)),
      inView: shapesInView(near, viewpoint, { width, height }),
    };
  }, [measurements, viewpoint, width, height, glowingId]);
}
