// A `view` is `{ scale, x, y }`: the picture is scaled about the middle of its frame, and then moved.
// A `box` is the frame's `{ width, height }` with the picture's `aspect`, where that is known.
import { clamp } from "../math.js";

export const WHOLE = { scale: 1, x: 0, y: 0 };
const CLOSER = 2.5;
const MOST_BEYOND_FILLING = 4;
const PANORAMA_ASPECT = 2.4;

function pictureIn({ width, height, aspect = width / height }) {
  const fitted = Math.min(width, height * aspect);
  return { width: fitted, height: fitted / aspect };
}

const fillingScale = (box) => box.height / pictureIn(box).height;

export const isPanorama = (box) => box.aspect >= PANORAMA_ASPECT && fillingScale(box) > 1.2;

/** The view moved by `dx` and `dy`, as far as the picture's edges allow. */
export function panned({ scale, x, y }, dx, dy, box) {
  const picture = pictureIn(box);
  const within = (value, side) => {
    const slack = Math.max(0, (picture[side] * scale - box[side]) / 2);
    return clamp(value, -slack, slack) || 0;
  };
  return { scale, x: within(x + dx, "width"), y: within(y + dy, "height") };
}

/** The view scaled by `factor`, with what is at `spot` in the frame staying there. */
export function zoomed(view, factor, spot, box) {
  const scale = clamp(view.scale * factor, 1, MOST_BEYOND_FILLING * fillingScale(box));
  const growth = scale / view.scale - 1;
  const [dx, dy] = [view.x - spot.x + box.width / 2, view.y - spot.y + box.height / 2];
  return panned({ ...view, scale }, dx * growth, dy * growth, box);
}

/** What a double tap gives: the whole picture, or else a closer look. A panorama then fills the frame's height. */
export const toggled = (view, spot, box) =>
  view.scale > 1 ? WHOLE : zoomed(view, isPanorama(box) ? fillingScale(box) : CLOSER, spot, box);
