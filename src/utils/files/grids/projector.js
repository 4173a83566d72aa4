import { FileRefusal } from "../refusal.js";
import { findSystem } from "./findSystem.js";
import { isInReach } from "./placer.js";
import { createTransform } from "./transform.js";
import { writePrj } from "./writePrj.js";

/** For writing in a measurement's `grid`: its `prj`, and `project(lines)`, from one shape's points to [x, y]. */
export function projectorOf({ name, definition }) {
  const { system } = findSystem(definition);
  if (!system) throw new FileRefusal("projectedSystem", { system: name });
  const transform = createTransform(system);
  function project(lines) {
    const converter = isInReach(system, lines[0][0]) && transform.nearPoint(lines[0][0]);
    const projected = converter && lines.map((line) => line.map(converter.toPosition));
    const isPlaced = projected && projected.every((line) => line.every(([x, y]) => Number.isFinite(x + y)));
    if (!isPlaced) throw new FileRefusal("outsideGrid", { system: name });
    return projected;
  }
  return { prj: writePrj(system), project, isInAngles: !system.method };
}
