import { MathUtils, Points } from "three";
import { vectorOf } from "../../utils/geo/sphere.js";
import { RADIANS } from "../../utils/math.js";
import { createGeometry, createLayer, createMaterial, ORDER } from "./layer.js";
import fragment from "./shaders/star.frag.glsl";
import vertex from "./shaders/star.vert.glsl";

const COUNT = 1400;

/** A backdrop, the same at each visit. It is not the real sky. */
export function createStars() {
  MathUtils.seededRandom(1);
  const random = () => MathUtils.seededRandom();
  const stars = Array.from({ length: COUNT }, () =>
    vectorOf({ lat: Math.asin(2 * random() - 1) / RADIANS, lng: 360 * random() }),
  );
  const geometry = createGeometry({
    position: [stars.flatMap(({ x, y, z }) => [x, y, z]), 3],
    brightness: [stars.map(() => 0.2 + 0.7 * random() ** 4), 1],
  });
  return createLayer(geometry, createMaterial({ vertex, fragment }), ORDER.stars, Points);
}
