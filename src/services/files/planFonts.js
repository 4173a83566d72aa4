import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { FONT_FILES } from "../../theme/fonts";
import { fetchFont } from "../backend/fonts";

/** Resolves to the bytes of a font: Inter from the app itself, and any other from the backend, once. */
export async function loadPlanFont(family) {
  if (family in FONT_FILES) {
    const { localUri } = await Asset.fromModule(FONT_FILES[family]).downloadAsync();
    return new File(localUri).bytes();
  }
  const kept = new File(Paths.cache, `${family}.ttf`);
  if (kept.exists) return kept.bytes();
  const bytes = await fetchFont(family);
  // It takes its name only once it is whole.
  const part = new File(Paths.cache, `${family}.part`);
  part.create({ overwrite: true });
  part.write(bytes);
  part.rename(kept.name);
  return bytes;
}
