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

export default {
  "/v1/pano": ({ lat, lng }) => ({ panoId: Math.hypot(lat, lng) < 0.001 ? "south" : null }),
  "/v1/panos/": (_params, path) => PANORAMAS[path.split("/").at(-1)],
  "/v1/landmarks": () => [
    { id: "sample-street", name: "Sample street", countryCode: "ZZ", lat: 0, lng: 0, panoId: "south", isSample: true },
    { id: "eiffel-tower", name: "Eiffel Tower", countryCode: "FR", lat: 48.8583, lng: 2.2945, panoId: null },
    { id: "colosseum", name: "Colosseum", countryCode: "IT", lat: 41.8902, lng: 12.4922, panoId: null },
  ],
};
