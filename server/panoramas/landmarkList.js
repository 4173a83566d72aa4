import { LANDMARKS } from "../world/landmarks.js";

// A landmark's position is its middle, and people photograph it from outside.
const LANDMARK_RADIUS_M = 400;

// The sample street is drawn, not photographed, so it lies where no street does. "ZZ" is the code for no country.
const SAMPLE = { id: "sample-street", name: "Sample street", countryCode: "ZZ", lat: 0, lng: 0, isSample: true };

export const imagePath = (panoId, position) => `/v1/panos/${panoId}/${position}.jpg`;

/**
 * The landmarks that open: those that `sources` name, the well-known places that another photo lies beside, and last
 * the sample street. `nearest(sources, point, radiusM)` finds a panorama.
 */
export function listLandmarks({ sources, sample, nearest }) {
  const named = sources.flatMap(({ landmarks = [] }) =>
    landmarks.map(({ url, ...own }) => ({ id: own.panoId, ...own })),
  );
  function beside(landmark, among) {
    const photo = nearest(among, landmark, LANDMARK_RADIUS_M);
    return photo ? [{ ...landmark, panoId: photo.id, credit: photo.credit }] : [];
  }
  const unnamed = sources.filter(({ landmarks }) => !landmarks);
  const real = [...named, ...LANDMARKS.flatMap((landmark) => beside(landmark, unnamed))];
  return [...real.sort((a, b) => a.name.localeCompare(b.name, "en")), ...beside(SAMPLE, [sample])].map((landmark) => ({
    ...landmark,
    picture: imagePath(landmark.panoId, 0),
  }));
}
