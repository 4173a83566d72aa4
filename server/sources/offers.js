// The open data that `map-explorer get` downloads. An offer's parts are each `{ label, description, add }`, where
// `add(config, progress)` resolves to the new source.
import { OPEN_PHOTOS } from "../panoramas/openPhotos.js";
import { findExtract } from "../regions/findExtract.js";
import { UNLISTED_ROWS } from "../webcams/importing/unlisted.js";
import { OPEN_LISTS } from "../webcams/importing/openLists.js";
import { addSource, importSource } from "./add.js";

const UNLISTED = "observatories-and-cities";

export const OFFERS = {
  webcams: {
    title: "Openly licensed camera lists",
    parts: [
      ...OPEN_LISTS.map(({ name, url, description }) => ({
        label: name,
        description,
        add: (config, progress) => addSource(config, url, { name, progress }),
      })),
      {
        label: UNLISTED,
        description: `${UNLISTED_ROWS.length} cameras of observatories, volcanoes, Venice and Vienna (CC BY or public domain), with no download`,
        async add(config, progress) {
          const { importerOfRows } = await import("../webcams/importing/importer.js");
          return importSource(config, importerOfRows(UNLISTED_ROWS), { input: UNLISTED, name: UNLISTED, progress });
        },
      },
    ],
  },
  landmarks: {
    title: "360° photos of landmarks",
    parts: [
      {
        label: "landmarks",
        description: `${OPEN_PHOTOS.length} photos from Wikimedia Commons and Poly Haven (Creative Commons), about 100 MB`,
        add: async (config, progress) =>
          (await import("../panoramas/getLandmarks.js")).getLandmarks(config, { progress }),
      },
    ],
  },
};

const regionPart = (name) => ({
  label: name,
  add: async (config, progress) => addSource(config, await findExtract(config, name), { progress }),
});

/** The parts that `name` stands for: those of an offer, one of them by its label, or else a region. */
export function partsOf(name) {
  const key = name.trim().toLowerCase();
  if (Object.hasOwn(OFFERS, key)) return OFFERS[key].parts;
  const parts = Object.values(OFFERS).flatMap((offer) => offer.parts);
  return [parts.find(({ label }) => label === key) ?? regionPart(name)];
}
