import {
  BufferAttribute,
  BufferGeometry,
  CustomBlending,
  DoubleSide,
  GLSL3,
  Matrix3,
  Mesh,
  OneFactor,
  RawShaderMaterial,
  Sphere,
  Vector2,
} from "three";
import viewShader from "./shaders/view.glsl";

/** There is no depth buffer: layers are painted in this order. */
export const ORDER = { stars: 0, landMask: 1, halo: 2, earth: 3, lines: 4, markers: 5 };

/** What every shader knows of the view. See view.glsl. */
export const viewUniforms = {
  axes: { value: new Matrix3() },
  center: { value: new Vector2() },
  screen: { value: new Vector2() },
  radius: { value: 1 },
  pixelRatio: { value: 1 },
  closeness: { value: 0 },
};

/** Fragment shaders give colours that are already multiplied by their opacity. */
export const createMaterial = ({ vertex, fragment, uniforms, ...settings }) =>
  new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: viewShader + vertex,
    fragmentShader: viewShader + fragment,
    uniforms: { ...viewUniforms, ...uniforms },
    blending: CustomBlending,
    blendSrc: OneFactor,
    side: DoubleSide,
    depthTest: false,
    ...settings,
  });

/** `attributes` are { name: [numbers, how many a vertex] }. */
export function createGeometry(attributes, indices) {
  const geometry = new BufferGeometry();
  for (const [name, [numbers, size]] of Object.entries(attributes))
    geometry.setAttribute(name, new BufferAttribute(new Float32Array(numbers), size));
  // The shaders place the vertices, so three.js need not measure them.
  geometry.boundingSphere = new Sphere();
  return geometry.setIndex(indices ? new BufferAttribute(new Uint32Array(indices), 1) : null);
}

const QUAD = [0, 1, 2, 2, 1, 3];

/** The two triangles of each four vertices. */
export function quadIndices(count) {
  const indices = new Uint32Array(6 * count);
  for (let at = 0; at < indices.length; at++) indices[at] = 4 * Math.floor(at / 6) + QUAD[at % 6];
  return indices;
}

export const createLayer = (geometry, material, renderOrder, Kind = Mesh) =>
  Object.assign(new Kind(geometry, material), { renderOrder, frustumCulled: false });
