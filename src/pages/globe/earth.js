import {
  EqualStencilFunc,
  Group,
  LinearMipmapLinearFilter,
  RedFormat,
  RepeatWrapping,
  RGBAFormat,
  Texture,
  Vector3,
} from "three";
import dayJpeg from "../../../generated/globe/day.jpg";
import lightsJpeg from "../../../generated/globe/lights.jpg";
import { subsolarPoint } from "../../utils/geo/sun.js";
import { vectorOf } from "../../utils/globe/projection.js";
import { createGeometry, createLayer, createMaterial, ORDER, quadIndices, viewUniforms } from "./layer.js";
import fragment from "./shaders/earth.frag.glsl";
import vertex from "./shaders/earth.vert.glsl";

// The atmosphere's glow, as a share of the Earth's radius.
const HALO = 0.16;
const COAST_SIDES = { sea: 0, land: 1 };

async function loadPicture(renderer, bytes, format) {
  const bitmap = await createImageBitmap(new Blob([bytes], { type: "image/jpeg" }));
  const texture = new Texture(bitmap);
  Object.assign(texture, {
    format,
    flipY: false,
    wrapS: RepeatWrapping,
    minFilter: LinearMipmapLinearFilter,
    needsUpdate: true,
  });
  renderer.initTexture(texture);
  // Each holds 33 MB, and a lost context starts the page afresh anyway.
  bitmap.close();
  return texture;
}

/** The ground and the air, lit by the sun of this moment. It can be drawn once `loading` has resolved. */
export function createEarth(renderer) {
  const uniforms = {
    dayPicture: { value: null },
    lightsPicture: { value: null },
    sun: { value: new Vector3() },
    halo: { value: HALO },
  };
  const square = createGeometry({ position: [[-1, -1, 0, 1, -1, 0, -1, 1, 0, 1, 1, 0], 3] }, quadIndices(1));
  const layerWith = (settings) =>
    createLayer(square, createMaterial({ vertex, fragment, uniforms, ...settings }), ORDER.earth);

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
    object: new Group().add(whole, ...sides),
    loading: Promise.all([
      loadPicture(renderer, dayJpeg, RGBAFormat),
      loadPicture(renderer, lightsJpeg, RedFormat),
    ]).then(([day, lights]) => {
      uniforms.dayPicture.value = day;
      uniforms.lightsPicture.value = lights;
    }),
    update() {
      uniforms.sun.value.copy(vectorOf(subsolarPoint(new Date()))).applyMatrix3(viewUniforms.axes.value);
      whole.visible = viewUniforms.closeness.value === 0;
      for (const side of sides) side.visible = !whole.visible;
    },
  };
}
