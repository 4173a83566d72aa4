import { fitName, MAX_NAME_LENGTH } from "../../../utils/measurements/names";

/** A name that tells the parts of one parcel apart wherever it stands alone. */
export function nameWithPart({ name, part }, t) {
  if (!part) return name;
  const suffix = ` · ${t("files.part", { number: part.number, parts: part.count })}`;
  return fitName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}
