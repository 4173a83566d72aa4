import {
  createBufferInfoFromArrays,
  createProgramInfo,
  createVertexArrayInfo,
  drawBufferInfo,
  setAttribInfoBufferFromArray,
  setUniforms,
} from "twgl.js";
import viewShader from "./shaders/view.glsl";

/**
 * A pair of shaders, which are compiled when first needed. Fragment shaders give colours that are already multiplied by
 * their opacity. There is no depth buffer: layers are painted over each other.
 */
export function createLayer(gl, { vertex, fragment, mode = gl.TRIANGLES }) {
  let program;
  function compile() {
    const sources = [vertex, fragment].map((source) => `#version 300 es\n${viewShader}${source}`);
    return (program ??= createProgramInfo(gl, sources));
  }

  return {
    compile,
    /** `arrays` are twgl's: the attributes by name, and `indices`. */
    createShape(arrays) {
      const buffers = createBufferInfoFromArrays(gl, arrays);
      const binding = createVertexArrayInfo(gl, compile(), buffers);
      return {
        binding,
        refill: (name, numbers) => setAttribInfoBufferFromArray(gl, buffers.attribs[name], numbers),
        dispose() {
          gl.deleteVertexArray(binding.vertexArrayObject);
          for (const { buffer } of Object.values(buffers.attribs)) gl.deleteBuffer(buffer);
          gl.deleteBuffer(buffers.indices ?? null);
        },
      };
    },
    /** Draws `shapes`, or only the first `count` indices of each. */
    draw(shapes, uniforms, count) {
      gl.useProgram(compile().program);
      setUniforms(program, uniforms);
      for (const { binding } of shapes) {
        gl.bindVertexArray(binding.vertexArrayObject);
        drawBufferInfo(gl, binding, mode, count);
      }
      gl.bindVertexArray(null);
    },
  };
}

const QUAD = [0, 1, 2, 2, 1, 3];

/** The two triangles of each four vertices. */
export function quadIndices(count) {
  const indices = new Uint32Array(6 * count);
  for (let at = 0; at < indices.length; at++) indices[at] = 4 * Math.floor(at / 6) + QUAD[at % 6];
  return indices;
}
