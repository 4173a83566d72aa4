import { createViewport } from "../../../utils/geo/viewport";
import { shapePaths } from "./shapePaths";

const spotsOf = (d) => [...d.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

test("a path round most of the world shows at either of its ends", () => {
  const points = [100, -170, -80, 10].map((lng) => ({ lat: 0, lng }));
  const endSeenFrom = (index) => {
    const viewport = createViewport({ ...points.at(index), zoom: 12, width: 400, height: 800 });
    return spotsOf(shapePaths([{ kind: "distance", points, color: "red" }], viewport).at(-1).d).at(index);
  };
  expect([endSeenFrom(0), endSeenFrom(-1)]).toEqual([
    { x: 200, y: 400 },
    { x: 200, y: 400 },
  ]);
});
