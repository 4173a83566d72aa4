// On the web, sharing is a download.
import { textFile } from "../../utils/files/fileName";

const KEEP_LINK_MS = 60_000;

export async function shareFile({ name, mimeType, text, bytes, base64 }) {
  const content = text ?? bytes ?? Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_LINK_MS);
}

export const shareText = ({ title, text }) => shareFile(textFile(title, text));

export const IS_SHEET_END_KNOWN = true;
