import { metersBetween } from "../../../utils/geo/geodesic.js";
import { foldText } from "../../../utils/text/foldText.js";
import { WEBCAM_CATEGORIES } from "../../../utils/webcams/categories.js";

const CHECKED_AT = "2026-01-01T12:00:00.000Z";
const SYDNEY = { countryCode: "AU", place: "Sydney", timeZone: "Australia/Sydney", lat: -33.89, lng: 151.27 };
const ZURICH = { countryCode: "CH", place: "Zürich", timeZone: "Europe/Zurich", lat: 47.37, lng: 8.54 };

/** A live video camera in Sydney, unless `fields` say otherwise. */
export const localWebcam = (id, title, fields) => ({
  id,
  title,
  category: "city",
  streamUrl: `http://127.0.0.1/cameras/${id}/live.m3u8`,
  thumbnailUrl: `http://127.0.0.1/cameras/${id}/thumbnail.jpg`,
  status: "live",
  media: "video",
  checkedAt: CHECKED_AT,
  changedAt: null,
  tags: [],
  credit: "Local test list",
  pageUrl: `http://127.0.0.1/cameras/${id}/`,
  ...SYDNEY,
  ...fields,
});

export const LOCAL_WEBCAMS = [
  localWebcam("w1", "Test beach", { category: "beach" }),
  localWebcam("w2", "Test harbour", { category: "landmark", lat: -33.86, lng: 151.21 }),
  localWebcam("w3", "Test road", { tags: ["road"], lat: -33.8, lng: 151.1 }),
  localWebcam("w4", "Test sample", { ...ZURICH, tags: ["sample"] }),
  localWebcam("w5", "Test summit", {
    ...ZURICH,
    category: "mountain",
    media: "still",
    streamUrl: "http://127.0.0.1/cameras/w5/still.jpg",
    changedAt: CHECKED_AT,
  }),
  localWebcam("w6", "Test café", { ...ZURICH, status: "offline" }),
  localWebcam("w7", "Test bridge", { ...ZURICH, status: "offline", checkedAt: null }),
];

const numbersIn = (text) => text.split(",").map(Number);
const isLive = ({ status }) => status === "live";
const liveAmong = (cameras, media) => cameras.filter((camera) => isLive(camera) && camera.media === media).length;
const FLAGS = { video: 4, still: 8 };

// Fixed answers have no time of day and no chance: `daylight` and `shuffle` change nothing.
const FILTERS = {
  country: (camera, codes) => codes.split(",").includes(camera.countryCode),
  category: (camera, names) => names.split(",").includes(camera.category),
  ids: (camera, ids) => ids.split(",").includes(camera.id),
  text: (camera, text) => foldText(`${camera.title} ${camera.place}`).includes(foldText(text)),
  media: (camera, media) => camera.media === media,
  status: (camera, status) => camera.status === status,
  roads: (camera) => !camera.tags.includes("road"),
  spots: ({ lat, lng }, spots) => spots.split(";").includes(`${Math.round(lat * 1e4)},${Math.round(lng * 1e4)}`),
  box({ lat, lng }, box) {
    const [south, west, north, east] = numbersIn(box);
    return lat >= south && lat <= north && lng >= west && lng <= east;
  },
};

/** The webcam service's answers over `cameras`, by path. */
export function webcamAnswers(cameras) {
  const matching = (params) =>
    cameras.filter((camera) => Object.entries(params).every(([name, value]) => FILTERS[name]?.(camera, value) ?? true));

  return {
    "/v1/webcams"({ near, offset = 0, limit = 100, ...params }) {
      const [lat, lng] = near ? numbersIn(near) : [];
      const distance = (camera) => (near ? metersBetween({ lat, lng }, camera) : 0);
      return matching(params)
        .sort((a, b) => isLive(b) - isLive(a) || distance(a) - distance(b))
        .slice(Number(offset), Number(offset) + Number(limit));
    },
    "/v1/webcams/countries"(params) {
      const found = matching(params);
      return [...new Set(found.map((camera) => camera.countryCode))].map((countryCode) => {
        const own = found.filter((camera) => camera.countryCode === countryCode);
        return {
          countryCode,
          total: own.length,
          live: liveAmong(own, "video"),
          stills: liveAmong(own, "still"),
          lat: own[0].lat,
          lng: own[0].lng,
        };
      });
    },
    "/v1/webcams/place": () => ({ place: null }),
    "/v1/webcams/globe"(params) {
      const found = matching(params);
      return {
        lat: found.map(({ lat }) => Math.round(lat * 1e4)),
        lng: found.map(({ lng }) => Math.round(lng * 1e4)),
        flags: found.map(
          (camera) => WEBCAM_CATEGORIES.indexOf(camera.category) + (isLive(camera) ? FLAGS[camera.media] : 0),
        ),
      };
    },
    "/v1/webcams/": (_params, path) => cameras.find(({ id }) => path.endsWith(`/${id}`)),
  };
}

export default webcamAnswers(LOCAL_WEBCAMS);
