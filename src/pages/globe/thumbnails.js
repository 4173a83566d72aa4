import { spotKey } from "../../utils/globe/clusters.js";
import { pictureRadiusAt } from "../../utils/globe/pictureSpots.js";

// The marker beneath shows around a picture as its frame.
const FRAME = 2.5;
const SIZE = 50;
const STYLES = {
  holder: `position: absolute; left: ${-SIZE / 2}px; top: ${-SIZE / 2}px; pointer-events: none; will-change: transform`,
  picture: `display: block; width: ${SIZE}px; height: ${SIZE}px; border-radius: 50%; object-fit: cover`,
  count: `position: absolute; right: -9px; bottom: -6px; padding: 0 5px; border-radius: 9px; background: #fff;
    font: 700 14px/18px system-ui, sans-serif; color: #0a0f21`,
};

const create = (tag, fields) => Object.assign(document.createElement(tag), fields);

/** Cameras' pictures over their markers. They are the page's own images, which cost the globe nothing to draw. */
export function createThumbnails({ requestDraw }) {
  let bySpot = new Map();

  function createThumbnail() {
    const thumbnail = {
      holder: create("div", { style: STYLES.holder }),
      picture: create("img", { style: STYLES.picture, alt: "" }),
      count: create("span", { style: STYLES.count }),
      isLoaded: false,
    };
    thumbnail.picture.onload = thumbnail.picture.onerror = ({ type }) => {
      thumbnail.isLoaded = type === "load";
      requestDraw();
    };
    thumbnail.holder.append(thumbnail.picture, thumbnail.count);
    return thumbnail;
  }

  function show({ holder, count }, { cluster, x, y, radius, opacity }) {
    const text = cluster.count > 1 ? String(cluster.count) : "";
    if (count.textContent !== text) count.textContent = text;
    holder.style.transform = `translate(${x}px, ${y}px) scale(${(2 * (radius - FRAME)) / SIZE})`;
    holder.style.opacity = opacity;
    if (!holder.isConnected) document.body.append(holder);
  }

  return {
    /** `pictures` are `{ lat, lng, url }`. */
    set(pictures) {
      const next = new Map();
      for (const { url, ...point } of pictures) {
        const thumbnail = bySpot.get(spotKey(point)) ?? createThumbnail();
        if (thumbnail.picture.getAttribute("src") !== url) thumbnail.picture.src = url;
        next.set(spotKey(point), thumbnail);
      }
      for (const [spot, { holder }] of bySpot) if (!next.has(spot)) holder.remove();
      bySpot = next;
    },
    /** Places the pictures, and enlarges the `markers` that have one. */
    update(markers, projection) {
      const pictured = new Map();
      for (const marker of bySpot.size > 0 ? markers : []) {
        const thumbnail = bySpot.get(spotKey(marker.cluster.best));
        // While clusters merge, a member and its parent may have the same picture.
        if (thumbnail?.isLoaded && !(pictured.get(thumbnail)?.opacity > marker.opacity))
          pictured.set(thumbnail, marker);
      }
      for (const thumbnail of bySpot.values()) {
        const marker = pictured.get(thumbnail);
        if (marker) marker.radius = pictureRadiusAt(projection.radius) * marker.scale;
        if (marker) show(thumbnail, marker);
        else thumbnail.holder.remove();
      }
    },
  };
}
