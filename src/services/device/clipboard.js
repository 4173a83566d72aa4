import * as Clipboard from "expo-clipboard";

/** Resolves to whether the text was copied; a browser may refuse. */
export const copyText = (text) => Clipboard.setStringAsync(text).catch(() => false);
