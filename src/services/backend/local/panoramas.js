// A sample street of two photos at 0°N 0°E. No other place has imagery.
const panorama = (id, lat, neighbour) => ({
  id,
  lat,
  lng: 0,
  heading: 0,
  pitch: 0,
  roll: 0,
  credit: "Sample credit",
  isSample: true,
  preview: `/v1/panos/${id}/preview.jpg`,
  columns: 2,
  rows: 1,
  tiles: [`/v1/panos/${id}/0.jpg`, `/v1/panos/${id}/1.jpg`],
  neighbours: [{ ...neighbour, distanceM: 11 }],
});

const PANORAMAS = {
  south: panorama("south", 0, { panoId: "north", bearing: 0 }),
  north: panorama("north", 0.0001, { panoId: "south", bearing: 180 }),
};

function landmark(name, countryCode, panoId) {
  const { lat, lng, preview: picture } = PANORAMAS[panoId];
  return { id: name, name, countryCode, lat, lng, panoId, picture, credit: "Sample author" };
}

export default {
  "/v1/pano": ({ lat, lng }) => ({ panoId: Math.hypot(lat, lng) < 0.001 ? "south" : null }),
  "/v1/panos/": (_params, path) => PANORAMAS[path.split("/").at(-1)],
  "/v1/landmarks": () => [
    landmark("Sample Tower", "FR", "north"),
    landmark("Sample Arena", "IT", "north"),
    { ...landmark("Sample street", "ZZ", "south"), isSample: true },
  ],
};
