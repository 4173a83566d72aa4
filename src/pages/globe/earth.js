import { EqualStencilFunc, Group, Vector3 } from "three";
import { vectorOf } from "../../utils/geo/sphere.js";
import { subsolarPoint } from "../../utils/geo/sun.js";
import { createGeometry, createLayer, createMaterial, ORDER, viewUniforms } from "./layer.js";
import { createPictures } from "./pictures.js";
import air from "./shaders/air.glsl";
import ground from "./shaders/earth.frag.glsl";
import vertex from "./shaders/earth.vert.glsl";
import haloFragment from "./shaders/halo.frag.glsl";

// The atmosphere's glow, as a share of the Earth's radius.
const HALO = 0.16;
const COAST_SIDES = { sea: 0, land: 1 };
const SIDES = 32;
const TOWARDS_VIEWER = new Vector3(0, 0, 1.001);

/** A polygon that covers the band between two circles. Pixels outside it cost nothing. */
function createBand(inner, outer) {
  const [position, indices] = [[], []];
  for (let side = 0; side < SIDES; side++) {
    const [angle, next] = [(2 * Math.PI * side) / SIDES, 2 * ((side + 1) % SIDES)];
    for (const reach of [inner, outer / Math.cos(Math.PI / SIDES)])
      position.push(reach * Math.cos(angle), reach * Math.sin(angle), 0);
    indices.push(2 * side, 2 * side + 1, next + 1, 2 * side, next + 1, next);
  }
  return createGeometry({ position: [position, 3] }, indices);
}

/** The ground and the air, lit by the sun of this moment. It can be drawn once `loading` has resolved. */
export function createEarth(stage) {
  const pictures = createPictures(stage);
  const uniforms = {
    ...pictures.uniforms,
    sun: { value: new Vector3() },
    mirror: { value: new Vector3() },
    halo: { value: HALO },
  };
  const haloMaterial = createMaterial({ vertex, fragment: air + haloFragment, uniforms });
  const halo = createLayer(createBand(0.99, 1 + HALO), haloMaterial, ORDER.halo);
  const disc = createBand(0, 1.005);
  const layerWith = (settings) =>
    createLayer(disc, createMaterial({ vertex, fragment: air + ground, uniforms, ...settings }), ORDER.earth);

  const whole = layerWith({});
  // Close up, land and sea are painted apart, on either side of the coast that the outlines leave in the stencil.
  const sides = Object.values(COAST_SIDES).map((side) =>
    layerWith({
      defines: { COAST_SIDE: side },
      stencilWrite: true,
      stencilFunc: EqualStencilFunc,
      stencilFuncMask: 1,
      stencilRef: side,
    }),
  );

  return {
    object: new Group().add(halo, whole, ...sides),
    loading: pictures.loading,
    update() {
      pictures.update(viewUniforms.radius.value);
      uniforms.sun.value.copy(vectorOf(subsolarPoint(new Date()))).applyMatrix3(viewUniforms.axes.value);
      uniforms.mirror.value.addVectors(uniforms.sun.value, TOWARDS_VIEWER).normalize();
      whole.visible = viewUniforms.closeness.value === 0;
      for (const side of sides) side.visible = !whole.visible;
    },
  };
}
