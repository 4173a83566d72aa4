import { dot, vectorOf } from "../../utils/geo/sphere.js";
import { subsolarPoint } from "../../utils/geo/sun.js";
import { createChart } from "./chart/chart.js";
import { channelsOf } from "./colors.js";
import { createCredit } from "./credit.js";
import { createEarth } from "./earth.js";
import { createMarkers } from "./markers.js";
import { createOutlines } from "./outlines.js";
import { createSky } from "./sky.js";
import { createThumbnails } from "./thumbnails.js";
import { createTownNames } from "./townNames.js";

/** What every shader knows of the view. See view.glsl. */
function uniformsOf({ right, up, front, radius }, frame, pixelRatio) {
  const sun = vectorOf(subsolarPoint(new Date()));
  return {
    axes: [right.x, up.x, front.x, right.y, up.y, front.y, right.z, up.z, front.z],
    center: [frame.x * pixelRatio, (frame.height - frame.y) * pixelRatio],
    screen: [frame.width * pixelRatio, frame.height * pixelRatio],
    radius: radius * pixelRatio,
    pixelRatio,
    sun: [dot(sun, right), dot(sun, up), dot(sun, front)],
  };
}

/** All that is seen. It can be drawn once `loading` has resolved. */
export function createScene(stage) {
  const { gl } = stage;
  const earth = createEarth(stage);
  const [sky, outlines, markers] = [createSky(gl), createOutlines(stage), createMarkers(stage)];
  const [chart, thumbnails, townNames] = [createChart(stage), createThumbnails(stage), createTownNames(stage)];
  const credit = createCredit();
  gl.enable(gl.BLEND);
  gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);

  return {
    loading: earth.loading,
    setPictures: thumbnails.set,
    chart,
    setCredit: credit.set,
    setColors({ space, categories }) {
      gl.clearColor(...channelsOf(space), 1);
      markers.setColors(categories);
    },
    draw({ projection, frame, placedMarkers, selectedClusters }) {
      const view = { ...uniformsOf(projection, frame, stage.pixelRatio), closeness: outlines.update(projection) };
      credit.show(view.closeness > 0);
      thumbnails.update(placedMarkers, projection);
      townNames.update(projection, placedMarkers, chart.placesAt(projection.radius));

      gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
      gl.clear(gl.COLOR_BUFFER_BIT | gl.STENCIL_BUFFER_BIT);
      sky.draw(view);
      if (view.closeness > 0) outlines.markLand(view);
      earth.draw(view, projection);
      outlines.drawCoasts(view, projection);
      chart.draw(view, projection);
      outlines.drawBorders(view, projection);
      markers.draw(view, placedMarkers, selectedClusters);
    },
  };
}
