import { createGrid, gridFor } from "../../utils/globe/groundGrid.js";
import { createLayer } from "./layer.js";
import { createPicture } from "./picture.js";
import air from "./shaders/air.glsl";
import fragment from "./shaders/earth.frag.glsl";
import vertex from "./shaders/earth.vert.glsl";

/** The ground, lit by the sun. It can be drawn once `loading` has resolved. */
export function createEarth(stage) {
  const { gl } = stage;
  const picture = createPicture(stage);
  const [far, close] = ["", "#define CLOSE_UP\n"].map((head) =>
    createLayer(gl, { vertex: air + vertex, fragment: head + air + fragment }),
  );
  let grid = null;
  far.compile();

  function shapeFor(layer, projection) {
    const extent = gridFor(projection);
    const key = JSON.stringify(extent);
    if (grid?.key !== key || grid.layer !== layer) {
      grid?.shape.dispose();
      grid = { key, layer, shape: layer.createShape(createGrid(extent)) };
    }
    return grid.shape;
  }

  // Close up, land and sea are painted apart, on either side of the coast that the outlines leave in the stencil.
  function drawSides(shapes, uniforms) {
    gl.enable(gl.STENCIL_TEST);
    for (const isLand of [0, 1]) {
      gl.stencilFunc(isLand ? gl.EQUAL : gl.NOTEQUAL, 1, 0xff);
      close.draw(shapes, { ...uniforms, isLand });
    }
    gl.disable(gl.STENCIL_TEST);
  }

  return {
    loading: picture.loading,
    draw(view, projection) {
      const uniforms = { ...view, picture: picture.textureFor(view.radius) };
      gl.disable(gl.BLEND);
      gl.enable(gl.CULL_FACE);
      if (view.closeness > 0) drawSides([shapeFor(close, projection)], uniforms);
      else far.draw([shapeFor(far, projection)], uniforms);
      gl.disable(gl.CULL_FACE);
      gl.enable(gl.BLEND);
    },
  };
}
