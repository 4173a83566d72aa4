// To change one shape, MapLibre sends all of them to its worker, cuts them into tiles and draws the whole map again,
// which takes several frames. So those that are being edited lie on a sheet over the map, and change at once.
import { paintShapes, shapePaths } from "./shapePaths";

// The sheet is drawn anew in each frame of a zoom, which MapLibre does better for a long outline.
const MOST_POINTS = 500;

const svgElement = (name) => document.createElementNS("http://www.w3.org/2000/svg", name);
const countPoints = ({ points, holes = [] }) => points.length + holes.flat().length;

/** The sheet reaches `margin` points past its `parent`, which may slide that far before it is drawn again. */
export function createShapeSheet(parent, margin) {
  const sheet = parent.appendChild(svgElement("svg"));
  sheet.dataset.testid = "shape-sheet";
  sheet.ariaHidden = "true";
  sheet.style.cssText = `position:absolute;width:100%;height:100%;overflow:visible;clip-path:inset(-${margin}px);
    fill-rule:evenodd;stroke-linecap:round;stroke-linejoin:round`;
  let shapes = [];

  return {
    /** Takes the shapes that suit it, and gives the others. */
    take({ shapes: all, isFlat }) {
      const edited = isFlat ? all.filter((shape) => shape.isEdited) : [];
      shapes = edited.reduce((sum, shape) => sum + countPoints(shape), 0) <= MOST_POINTS ? edited : [];
      return shapes.length > 0 ? all.filter((shape) => !shape.isEdited) : all;
    },
    draw(viewport) {
      const paths = shapePaths(shapes, viewport);
      while (sheet.children.length > paths.length) sheet.lastChild.remove();
      paths.forEach(({ d, color, opacity, width = 0 }, index) => {
        const path = sheet.children[index] ?? sheet.appendChild(svgElement("path"));
        const paint = width ? { fill: "none", stroke: color } : { fill: color, stroke: "none" };
        const attributes = { d, ...paint, "fill-opacity": opacity, "stroke-opacity": opacity, "stroke-width": width };
        for (const [name, value] of Object.entries(attributes)) {
          if (path.getAttribute(name) !== String(value)) path.setAttribute(name, value);
        }
      });
    },
    /** A picture of the map's `canvas` with the sheet over it. */
    pictureOver(canvas, viewport) {
      const copy = Object.assign(document.createElement("canvas"), { width: canvas.width, height: canvas.height });
      copy.getContext("2d").drawImage(canvas, 0, 0);
      paintShapes(copy, shapes, viewport);
      return copy.toDataURL("image/jpeg", 0.92);
    },
  };
}
