import { readPosition } from "./readPosition.js";

/** The one position that `text` means, or null. `readPosition` also tells why not. */
export const parseCoordinates = (text, language) => readPosition(text, language).point ?? null;
