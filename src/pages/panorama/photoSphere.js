// A photo on the inside of a sphere. x is east, y is up and north is -z.
import { Group, LinearFilter, MathUtils, Mesh, MeshBasicMaterial, SphereGeometry, TextureLoader } from "three";
import { wrapLng } from "../../utils/geo/viewport.js";

const { degToRad } = MathUtils;
const SEGMENTS = { around: 64, down: 32 };
const RETRY_MS = { first: 1000, longest: 10_000 };
const loader = new TextureLoader();

// Tile `index` of a grid, with the photo's middle facing -z.
function patchGeometry(index, columns, rows) {
  const [across, down] = [(2 * Math.PI) / columns, Math.PI / rows];
  const [left, top] = [Math.PI / 2 + (index % columns) * across, Math.floor(index / columns) * down];
  return new SphereGeometry(10, SEGMENTS.around / columns, SEGMENTS.down / rows, left, across, top, down).scale(
    -1,
    1,
    1,
  );
}

/** Resolves once the low-resolution picture is in place. `sharpen` then adds the tiles, those in view first. */
export async function loadPhotoSphere({ preview, tiles, columns, rows, heading, pitch, roll }) {
  const group = new Group();
  group.rotation.set(degToRad(pitch), -degToRad(heading ?? 0), -degToRad(roll), "YXZ");
  let isDisposed = false;

  async function addPatch(url, grid, renderOrder) {
    const map = await loader.loadAsync(url);
    if (isDisposed) return;
    Object.assign(map, { generateMipmaps: false, minFilter: LinearFilter });
    group.add(Object.assign(new Mesh(patchGeometry(...grid), new MeshBasicMaterial({ map })), { renderOrder }));
  }

  await addPatch(preview, [0, 1, 1], 0);
  return {
    group,
    // A tile that fails leaves the preview showing there, and is asked for again while the photo is in view.
    sharpen(lookHeading, onTile) {
      const bearingOf = (index) => (heading ?? 0) + (((index % columns) + 0.5) / columns - 0.5) * 360;
      const turnTo = (index) => Math.abs(wrapLng(bearingOf(index) - lookHeading));
      const order = [...tiles.keys()].sort((a, b) => turnTo(a) - turnTo(b));
      function addTile(index, waitMs) {
        const retry = () => setTimeout(addTile, waitMs, index, Math.min(2 * waitMs, RETRY_MS.longest));
        if (!isDisposed) addPatch(tiles[index], [index, columns, rows], 1).then(onTile, retry);
      }
      for (const index of order) addTile(index, RETRY_MS.first);
    },
    dispose() {
      isDisposed = true;
      group.removeFromParent();
      for (const { geometry, material } of group.children)
        [geometry, material.map, material].forEach((part) => part.dispose());
    },
  };
}
