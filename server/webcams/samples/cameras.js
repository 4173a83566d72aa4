// Drawn scenes that stand in until real cameras are added. scripts/sampleCameras/encode.js makes their media.
import path from "node:path";

export const SEGMENT_SECONDS = 2;

export const sampleFile = (scene, extension) => path.join(import.meta.dirname, "media", `${scene}.${extension}`);

export const SAMPLE_CAMERAS = [
  ["surf", "Bondi Beach", "beach", "AU", "Sydney", -33.8915, 151.2767, "Australia/Sydney"],
  ["sunrise", "Copacabana", "beach", "BR", "Rio de Janeiro", -22.9711, -43.1822, "America/Sao_Paulo"],
  ["skyline", "Tokyo by night", "city", "JP", "Tokyo", 35.6586, 139.7454, "Asia/Tokyo"],
  ["harbor", "New York Harbor", "city", "US", "New York City", 40.7003, -74.0122, "America/New_York"],
  ["peak", "Matterhorn", "mountain", "CH", "Zermatt", 45.9903, 7.7062, "Europe/Zurich"],
  ["windmills", "Kinderdijk windmills", "landmark", "NL", "Kinderdijk", 51.8838, 4.6394, "Europe/Amsterdam"],
].map(([scene, name, category, countryCode, place, lat, lng, timeZone]) => ({
  id: `sample-${scene}`,
  title: `${name} (sample)`,
  media: "video",
  tags: ["sample"],
  credit: "Sample drawn for Map Explorer, not a real camera",
  scene,
  category,
  countryCode,
  place,
  lat,
  lng,
  timeZone,
}));
