// A shape that has room for its name and area shows them in place of its pin, so the map has no more to move.
import { scaled } from "../../theme/scale";
import { TOUCH_TARGET } from "../../theme/tokens";
import { footprintOf } from "../../utils/geo/footprint";
import { kindOf } from "../../utils/geo/shape";
import { createViewport } from "../../utils/geo/viewport";
import { roomIn } from "../../utils/labels/room";
import { textSize } from "../../utils/labels/textSize";
import { doBoxesOverlap } from "../../utils/measure/overlay/labelLayout";
import { shortName } from "../../utils/measurements/names";

const PIN_SIDE = scaled(TOUCH_TARGET);

/** The pin that writes out a measurement, and the size of the world from which that fits inside it. */
function nameOf(pin, areaText) {
  const { measurement } = pin;
  const lines = [shortName(measurement.name), areaText(measurement.areaM2)];
  const size = textSize(lines, scaled(100) / 100);
  const { project, worldSize } = createViewport({ ...footprintOf(measurement).middle, zoom: 0, width: 0, height: 0 });
  const { point, room } = roomIn(measurement, project)(size);
  return { pin: { ...pin, ...point, lines, width: size.width }, size, leastWorldSize: worldSize / room };
}

/** Gives `withNames(pins, viewpoint)`. A name that would touch a pin or another name stays a pin. */
export function createPinNamer(areaText) {
  const names = new WeakMap();

  function fittingName(pin, worldSize) {
    const { measurement } = pin;
    if (!measurement || !kindOf(measurement).hasArea) return undefined;
    if (footprintOf(measurement).extent * worldSize < PIN_SIDE) return undefined;
    if (!names.has(pin)) names.set(pin, nameOf(pin, areaText));
    return names.get(pin).leastWorldSize <= worldSize ? names.get(pin) : undefined;
  }

  return function withNames(pins, viewpoint) {
    const { project, worldSize } = createViewport({ ...viewpoint, width: 0, height: 0 });
    const fitting = pins.map((pin) => fittingName(pin, worldSize));
    if (!fitting.some(Boolean)) return pins;

    function boxOf(index) {
      if (fitting[index]) return { ...project(fitting[index].pin), ...fitting[index].size };
      const { x, y } = project(pins[index]);
      return { x, y: y - PIN_SIDE / 2, width: PIN_SIDE, height: PIN_SIDE };
    }

    const boxes = pins.map((_, index) => boxOf(index));
    const isInTheWay = (name, at) => name && boxes.some((box, other) => other !== at && doBoxesOverlap(box, boxes[at]));
    for (let at = fitting.findIndex(isInTheWay); at >= 0; at = fitting.findIndex(isInTheWay)) {
      fitting[at] = undefined;
      boxes[at] = boxOf(at);
    }
    return pins.map((pin, index) => fitting[index]?.pin ?? pin);
  };
}
