// The 360° viewer. It takes { type: "show", panorama }, and says "shown" or "failed" for it, and "step" for an arrow.
import { LinearSRGBColorSpace, MathUtils, PerspectiveCamera, Scene, WebGLRenderer } from "three";
import { dragLook, focalLength, lookTowards } from "../../utils/panoramas/look.js";
import { send } from "../shared/bridge.js";
import { watchGestures } from "../../utils/gestures/watchGestures.js";
import { startPage } from "../shared/startPage.js";
import { createArrows } from "./arrows.js";
import { loadPhotoSphere } from "./photoSphere.js";

const { degToRad, radToDeg } = MathUtils;

startPage((stage) => {
  const renderer = new WebGLRenderer({ canvas: stage.canvas, context: stage.gl });
  // Colours pass through unconverted, so a texture's `colorSpace` stays unset.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  const scene = new Scene();
  const camera = new PerspectiveCamera();
  const arrows = createArrows((panoId) => send({ type: "step", panoId }));
  let look = null;
  let sphere = null;
  let wanted = null;

  stage.onDraw = () => {
    if (!look) return;
    camera.aspect = stage.width / stage.height;
    camera.fov = 2 * radToDeg(Math.atan(stage.height / 2 / focalLength(look, stage)));
    camera.rotation.set(degToRad(look.pitch), -degToRad(look.heading), 0, "YXZ");
    camera.updateProjectionMatrix();
    renderer.setViewport(0, 0, stage.canvas.width, stage.canvas.height);
    renderer.render(scene, camera);
    arrows.turnTo(look.heading);
  };

  watchGestures(stage.canvas, {
    onMove(move) {
      look &&= dragLook(look, stage, move);
      stage.requestDraw();
    },
  });

  // The last photo stays until the next one can replace it, and the view keeps its direction along the street.
  async function show({ panorama }) {
    wanted = panorama;
    const next = await loadPhotoSphere(panorama).catch(() => null);
    if (wanted !== panorama) return next?.dispose();
    if (!next) return send({ type: "failed", panoId: panorama.id });
    sphere?.dispose();
    sphere = next;
    look ??= lookTowards(panorama.heading ?? 0);
    scene.add(sphere.group);
    sphere.sharpen(look.heading, stage.requestDraw);
    arrows.show(panorama);
    stage.requestDraw();
    return send({ type: "shown", panoId: panorama.id });
  }

  return { show };
});
