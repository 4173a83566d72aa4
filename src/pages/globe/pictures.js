import { LinearMipmapNearestFilter, RedFormat, RepeatWrapping, RGBAFormat, Texture } from "three";
import farDay from "../../../generated/globe/day-2048.webp";
import nearDay from "../../../generated/globe/day-4096.webp";
import farLights from "../../../generated/globe/lights-2048.webp";
import nearLights from "../../../generated/globe/lights-4096.webp";

// The radius in pixels beyond which the smaller pictures would look soft. A phone's whole globe is within it.
const NEAR_RADIUS = 410;

/** The Earth by day and its city lights, as `uniforms`. The large pictures are decoded only for a closer view. */
export function createPictures({ renderer, requestDraw }) {
  const uniforms = { dayPicture: { value: null }, lightsPicture: { value: null }, pictureWidth: { value: 2048 } };
  let lightsLoading, nearLoading;

  async function load(readAddress, format) {
    const bitmap = await createImageBitmap(await (await fetch(readAddress())).blob());
    const settings = { format, flipY: false, wrapS: RepeatWrapping, minFilter: LinearMipmapNearestFilter };
    const texture = Object.assign(new Texture(bitmap), settings, { needsUpdate: true });
    renderer.initTexture(texture);
    // A large one holds 33 MB, and a lost context starts the page afresh anyway.
    bitmap.close();
    return texture;
  }

  function put(uniform, texture) {
    uniform.value?.dispose();
    uniform.value = texture;
    requestDraw();
  }

  async function loadNear() {
    const [day, lights] = await Promise.all([load(nearDay, RGBAFormat), load(nearLights, RedFormat), lightsLoading]);
    put(uniforms.dayPicture, day);
    put(uniforms.lightsPicture, lights);
    uniforms.pictureWidth.value = 4096;
  }

  return {
    uniforms,
    loading: load(farDay, RGBAFormat).then((day) => put(uniforms.dayPicture, day)),
    /** Call it with each frame. The city lights follow the first one, which then has one picture less to wait for. */
    update(radius) {
      lightsLoading ??= load(farLights, RedFormat).then((lights) => put(uniforms.lightsPicture, lights));
      if (radius > NEAR_RADIUS) nearLoading ??= loadNear();
    },
  };
}
