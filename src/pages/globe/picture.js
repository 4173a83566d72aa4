import { createTexture } from "twgl.js";
import readFar from "../../../generated/globe/earth-2048.webp";
import readNear from "../../../generated/globe/near/earth-4096.webp";
import { decodePicture } from "./decode.js";
import { inWorker } from "./inWorker.js";
import { onDemand } from "./onDemand.js";

// Each width serves a globe up to a radius in pixels, beyond which it would look soft.
const SIZES = [
  { width: 1024, upTo: 205, read: readFar },
  { width: 2048, upTo: 410, read: readFar },
  { width: 4096, upTo: Infinity, read: readNear },
];

// In WebKit, and so on an iPhone, a worker's bitmap may arrive empty, and a file's worker cannot even read a Blob.
const decode = navigator.vendor.startsWith("Apple") ? decodePicture : (job) => inWorker("decode", job);

/** The Earth by day, with its city lights in the fourth channel. Each size is decoded when a view first needs it. */
export function createPicture(stage) {
  const { gl } = stage;

  async function load({ width, read }) {
    const src = await decode({ file: await read(), width });
    const texture = createTexture(gl, { src, auto: false, minMag: gl.LINEAR, wrapT: gl.CLAMP_TO_EDGE });
    // The largest holds 33 MB, and a lost context starts the page afresh anyway.
    src.close();
    return texture;
  }

  // The whole globe comes first, and from the page itself.
  const first = SIZES[(Math.min(stage.width, stage.height) * stage.pixelRatio) / 2 > SIZES[0].upTo ? 1 : 0];
  let firstTexture, shown;
  const sizes = SIZES.map((size) => ({
    ...size,
    get: size === first ? () => firstTexture : onDemand(stage, () => load(size)),
  }));

  return {
    loading: load(first).then((texture) => (shown = firstTexture = texture)),
    textureFor: (radius) => (shown = sizes.find(({ upTo }) => radius <= upTo).get() ?? shown),
  };
}
