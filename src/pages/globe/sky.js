import { createLayer } from "./layer.js";
import air from "./shaders/air.glsl";
import haloFragment from "./shaders/halo.frag.glsl";
import haloVertex from "./shaders/halo.vert.glsl";
import starFragment from "./shaders/star.frag.glsl";
import starVertex from "./shaders/star.vert.glsl";

const STAR_COUNT = 700;
// The atmosphere's glow, as a share of the Earth's radius. It starts under the ground, whose rim it rounds off.
const HALO = { from: 0.99, width: 0.16, sides: 32 };

/** A backdrop, the same at each visit. It is not the real sky. */
function scatterStars() {
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff;
  const data = new Float32Array(4 * STAR_COUNT);
  for (let at = 0; at < data.length; at += 4) {
    const [height, angle] = [2 * random() - 1, 2 * Math.PI * random()];
    const ring = Math.sqrt(1 - height * height);
    data.set([ring * Math.sin(angle), height, ring * Math.cos(angle), 0.2 + 0.7 * random() ** 4], at);
  }
  return { star: { data, numComponents: 4 } };
}

/** A strip that covers the halo. Pixels outside it cost nothing. */
function haloBand() {
  const data = [];
  for (let side = 0; side <= HALO.sides; side++) {
    const angle = (2 * Math.PI * side) / HALO.sides;
    for (const reach of [HALO.from, 1 + HALO.width]) data.push(reach * Math.cos(angle), reach * Math.sin(angle));
  }
  return { position: { data, numComponents: 2 } };
}

/** The stars and the atmosphere's glow, which lie behind the ground. */
export function createSky(gl) {
  const stars = createLayer(gl, { vertex: starVertex, fragment: starFragment, mode: gl.POINTS });
  const halo = createLayer(gl, { vertex: haloVertex, fragment: air + haloFragment, mode: gl.TRIANGLE_STRIP });
  const [field, band] = [stars.createShape(scatterStars()), halo.createShape(haloBand())];
  return {
    draw(view) {
      stars.draw([field], view);
      halo.draw([band], { ...view, halo: HALO.width });
    },
  };
}
