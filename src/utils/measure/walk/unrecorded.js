import { ringsOf } from "../../geo/rings.js";

const isAt = (a, b) => a.lat === b.lat && a.lng === b.lng;

/** The [from, to] of each stretch that a walk did not record and that is still an edge. An edit there ends it. */
export const unrecordedEdges = (shape) =>
  (shape.unrecorded ?? []).filter(([from, to]) =>
    ringsOf(shape).some((ring) => ring.some((point, index) => isAt(point, to) && isAt(ring.at(index - 1), from))),
  );
