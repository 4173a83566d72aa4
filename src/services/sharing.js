import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Offers a file, given as `text` or as `base64`, through the system's share sheet. */
export async function shareFile({ name, mimeType, text, base64 }) {
  // The copy stays in the cache, since the receiving app may read it long after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text ?? base64, { encoding: text === undefined ? "base64" : "utf8" });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function shareText({ title, text }) {
  await Share.share({ title, message: text }, { subject: title });
}
