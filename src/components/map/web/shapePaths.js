import { SHAPE_FILL_OPACITY } from "../../../theme/tokens";
import { drawnOutline } from "../../../utils/geo/drawnOutline";
import { strokesOf } from "../mapStyling";

const outlines = new WeakMap();

function outlineOf(shape) {
  if (!outlines.has(shape)) outlines.set(shape, drawnOutline(shape));
  return outlines.get(shape);
}

function pathsOf(shape, viewport) {
  const { lines, fill } = outlineOf(shape);
  if (lines.length === 0) return [];
  // The copy of the world that is drawn is the one with the shape's middle nearest to the screen.
  const lngs = lines[0].map(([lng]) => lng);
  const middleLng = (lngs.reduce((a, b) => Math.min(a, b)) + lngs.reduce((a, b) => Math.max(a, b))) / 2;
  const middleX = viewport.project({ lat: 0, lng: middleLng }).x;
  function spotText([lng, lat]) {
    const x = middleX + ((lng - middleLng) / 360) * viewport.worldSize;
    return `${x.toFixed(2)} ${viewport.project({ lat, lng }).y.toFixed(2)}`;
  }
  const textOf = (rings) => rings.map((ring) => `M${ring.map(spotText).join("L")}`).join("");
  const [{ color }, d] = [shape, textOf(lines)];
  return [
    { d: textOf(fill), color, opacity: SHAPE_FILL_OPACITY },
    ...strokesOf(shape).map((stroke) => ({ d, color, ...stroke })),
  ];
}

/** What draws `shapes` on a flat map, as { d, color, opacity } with SVG's path text. One with a `width` is a stroke. */
export function shapePaths(shapes, viewport) {
  const paths = shapes.flatMap((shape) => pathsOf(shape, viewport));
  return [...paths.filter(({ width }) => !width), ...paths.filter(({ width }) => width)];
}

/** Paints them on a canvas that the viewport fills. */
export function paintShapes(canvas, shapes, viewport) {
  const context = canvas.getContext("2d");
  context.save();
  context.scale(canvas.width / viewport.width, canvas.height / viewport.height);
  Object.assign(context, { lineCap: "round", lineJoin: "round" });
  for (const { d, color, opacity, width } of shapePaths(shapes, viewport)) {
    Object.assign(context, { fillStyle: color, strokeStyle: color, globalAlpha: opacity, lineWidth: width });
    if (width) context.stroke(new Path2D(d));
    else context.fill(new Path2D(d), "evenodd");
  }
  context.restore();
}
