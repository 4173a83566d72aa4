/** Resolves to a JPEG of a mounted view, in base64. The library is large on the web, so it loads only when used. */
export async function captureView(view) {
  const { captureRef } = await import("react-native-view-shot");
  return captureRef(view, { format: "jpg", quality: 0.92, result: "base64" });
}
