// Where the viewer looks: { heading, pitch, fov } in degrees, `fov` being across the screen's longer side.
import { clamp, RADIANS, wrapHeading } from "../math.js";

const FOV = { min: 25, start: 90, max: 110 };
const MAX_PITCH = 85;

export const lookTowards = (heading) => ({ heading, pitch: 0, fov: FOV.start });

/** The distance from the eye to the screen, in points. */
export const focalLength = ({ fov }, { width, height }) => Math.max(width, height) / 2 / Math.tan((fov / 2) * RADIANS);

/** The look after a finger moves `from` a point `to` another while pinching by `scale`; the picture follows it. */
export function dragLook(look, screen, { from, to, scale = 1 }) {
  const fov = clamp((2 * Math.atan(Math.tan((look.fov / 2) * RADIANS) / scale)) / RADIANS, FOV.min, FOV.max);
  const angle = (offset, view) => Math.atan(offset / focalLength(view, screen)) / RADIANS;
  const turn = (axis, middle) => angle(to[axis] - middle, { fov }) - angle(from[axis] - middle, look);
  return {
    fov,
    heading: wrapHeading(look.heading - turn("x", screen.width / 2)),
    pitch: clamp(look.pitch + turn("y", screen.height / 2), -MAX_PITCH, MAX_PITCH),
  };
}
