export const CATEGORY_ICONS = {
  restaurant: "restaurant",
  hotel: "bed",
  gas_station: "car",
  attraction: "camera",
  park: "leaf",
};

const KIND_ICONS = { ...CATEGORY_ICONS, town: "business", street: "trail-sign", address: "home", favorite: "heart" };

export const iconOfKind = (kind) => KIND_ICONS[kind] ?? "location";

const KIND_ZOOMS = { town: 12.5, street: 16 };
const PLACE_ZOOM = 17;

export const zoomForPlace = ({ kind }) => KIND_ZOOMS[kind] ?? PLACE_ZOOM;
