import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { textFile } from "../../utils/files/fileName";

// Android cannot hand a message of some hundred kilobytes to another app.
const MAX_MESSAGE_LENGTH = 50_000;

/**
 * iOS also answers when the user backs out of one app to the sheet, which is then still up. Closing a dialog under it
 * closes the sheet instead, and leaves the dialog frozen over the app.
 */
export const IS_SHEET_END_KNOWN = Platform.OS !== "ios";

/** Offers a file, given as `text`, `bytes` or `base64`, through the system's share sheet. */
export async function shareFile({ name, mimeType, text, bytes, base64 }) {
  // The copy stays in the cache, since the receiving app may read it long after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  if (bytes) file.write(bytes);
  else file.write(text ?? base64, { encoding: text === undefined ? "base64" : "utf8" });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function shareText({ title, text }) {
  if (text.length > MAX_MESSAGE_LENGTH) await shareFile(textFile(title, text));
  else await Share.share({ title, message: text }, { subject: title });
}
