import { boundsOf } from "../geo/bounds.js";
import { kindOf } from "../geo/shape.js";
import { mercatorY, wrapLng } from "../geo/viewport.js";

// More points than this cannot be told apart in a picture the size of a thumb.
const MAX_POINTS = 300;

function thin(points) {
  const stride = Math.ceil(points.length / MAX_POINTS);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

/** The SVG path of a shape, with its holes and guides, north up and centred in a square of `size`. */
export function thumbnailPath(shape, size) {
  const kind = kindOf(shape);
  const rings = [kind.outline(shape), ...(shape.holes ?? []).slice(0, MAX_POINTS)].map(thin);
  const { south, north, west, east } = boundsOf(rings[0]);
  const [top, bottom] = [mercatorY(north), mercatorY(south)];
  const scale = size / (Math.max((east - west) / 360, bottom - top) || 1);
  const place = ({ lat, lng }) =>
    [wrapLng(lng - (west + east) / 2) / 360, mercatorY(lat) - (top + bottom) / 2]
      .map((offset) => Math.round((size / 2 + offset * scale) * 10) / 10 + 0)
      .join(" ");
  const pathOf = (line) => `M${line.map(place).join("L")}`;
  return [...rings.map((ring) => pathOf(ring) + (kind.hasArea ? "Z" : "")), ...kind.guides(shape).map(pathOf)].join("");
}
