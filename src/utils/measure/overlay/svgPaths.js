// SVG path text. Many handles or edges share one path, since each element is a native view on a phone.
import { clipToScreen, joinEnds } from "../../geo/screenEdges.js";

const OVERHANG = 20;

const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const discsPath = (spots, radius) =>
  spots
    .map(
      ({ x, y }) =>
        `M${at({ x: x - radius, y })}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`,
    )
    .join("");

/** Boxes, as labelLayout.js has them, with round ends. */
export const capsulesPath = (boxes) =>
  boxes
    .map(({ x, y, width, height }) => {
      const [straight, end] = [width - height, `a${height / 2} ${height / 2} 0 0 1 0`];
      return `M${at({ x: x - straight / 2, y: y - height / 2 })}h${straight}${end} ${height}h${-straight}${end} ${-height}Z`;
    })
    .join("");

export const plusesPath = (spots, arm) =>
  spots.map(({ x, y }) => `M${at({ x: x - arm, y })}h${2 * arm}M${at({ x, y: y - arm })}v${2 * arm}`).join("");

/** A ring with a dot, and four arms that end `reach` away and leave the middle clear. */
export function crosshairPath(aim, reach) {
  const arm = (dx, dy) => `M${at({ x: aim.x + dx, y: aim.y + dy })}l${at({ x: -0.7 * dx, y: -0.7 * dy })}`;
  const arms = `${arm(reach, 0)}${arm(-reach, 0)}${arm(0, reach)}${arm(0, -reach)}`;
  return `${discsPath([aim], (2 * reach) / 3)}${discsPath([aim], reach / 40)}${arms}`;
}

/** The parts in view of `lines`, each a list of points on the ground. */
export function linesPath(lines, viewport) {
  let path = "";
  let pen = null;
  for (const line of lines) {
    const spots = line.map(viewport.project);
    for (let index = 1; index < spots.length; index++) {
      const part = clipToScreen(...joinEnds(spots[index - 1], spots[index], viewport), viewport, OVERHANG);
      if (!part) continue;
      const [start, end] = part.map(at);
      path += start === pen ? `L${end}` : `M${start}L${end}`;
      pen = end;
    }
  }
  return path;
}
