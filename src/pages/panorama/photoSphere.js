// A photo on the inside of a sphere. x is east, y is up and north is -z.
import { Group, LinearFilter, MathUtils, Mesh, MeshBasicMaterial, SphereGeometry, TextureLoader } from "three";
import { wrapLng } from "../../utils/geo/viewport.js";

const { degToRad } = MathUtils;
const SEGMENTS = { around: 64, down: 32 };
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
    // A tile that fails leaves the preview showing there.
    sharpen(lookHeading, onTile) {
      const bearingOf = (index) => (heading ?? 0) + (((index % columns) + 0.5) / columns - 0.5) * 360;
      const turnTo = (index) => Math.abs(wrapLng(bearingOf(index) - lookHeading));
      const order = [...tiles.keys()].sort((a, b) => turnTo(a) - turnTo(b));
      for (const index of order) addPatch(tiles[index], [index, columns, rows], 1).then(onTile, () => {});
    },
    dispose() {
      isDisposed = true;
      group.removeFromParent();
      for (const { geometry, material } of group.children)
        [geometry, material.map, material].forEach((part) => part.dispose());
    },
  };
}
