import { Camera, Color, LinearSRGBColorSpace, MathUtils, Scene } from "three";
import { createEarth } from "./earth.js";
import { viewUniforms } from "./layer.js";
import { createMarkers } from "./markers.js";
import { createOutlines } from "./outlines.js";
import { createStars } from "./stars.js";
import { createThumbnails } from "./thumbnails.js";
import { createTownNames } from "./townNames.js";

// Between these radii the picture's coasts turn soft, and vector ones take over.
const CLOSE_UP = { from: 1400, to: 2300 };

function setViewUniforms({ right, up, front, radius }, frame, pixelRatio) {
  viewUniforms.axes.value.set(right.x, right.y, right.z, up.x, up.y, up.z, front.x, front.y, front.z);
  viewUniforms.center.value.set(frame.x, frame.height - frame.y).multiplyScalar(pixelRatio);
  viewUniforms.screen.value.set(frame.width, frame.height).multiplyScalar(pixelRatio);
  viewUniforms.radius.value = radius * pixelRatio;
  viewUniforms.pixelRatio.value = pixelRatio;
  viewUniforms.closeness.value = MathUtils.smoothstep(radius, CLOSE_UP.from, CLOSE_UP.to);
}

/** All that is seen. It can be drawn once `loading` has resolved. */
export function createScene(stage) {
  const earth = createEarth(stage);
  const [outlines, markers, townNames] = [createOutlines(), createMarkers(), createTownNames()];
  const thumbnails = createThumbnails(stage);
  const scene = new Scene().add(createStars(), earth.object, outlines.object, markers.object);
  // The shaders project by themselves.
  const unusedCamera = new Camera();

  return {
    loading: earth.loading,
    setPictures: thumbnails.set,
    setVillages: townNames.setVillages,
    setColors({ space, categories }) {
      stage.renderer.setClearColor(new Color().setStyle(space, LinearSRGBColorSpace));
      markers.setColors(categories);
    },
    draw({ projection, frame, placedMarkers, selectedClusters }) {
      setViewUniforms(projection, frame, stage.pixelRatio);
      earth.update();
      outlines.update(projection);
      thumbnails.update(placedMarkers, projection);
      markers.update(placedMarkers, selectedClusters);
      townNames.update(projection, placedMarkers);
      stage.renderer.render(scene, unusedCamera);
    },
  };
}
