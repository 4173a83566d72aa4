import { captureRef } from "react-native-view-shot";

/** Resolves to a JPEG of a mounted view, in base64. */
export const captureView = (view) => captureRef(view, { format: "jpg", quality: 0.92, result: "base64" });
