function blobOf(base64) {
  const letters = atob(base64);
  const bytes = new Uint8Array(letters.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = letters.charCodeAt(at);
  return new Blob([bytes], { type: "image/webp" });
}

/** Resolves to a bitmap of the Earth's picture at this `width`. Its `file` is base64 or a Blob. */
export const decodePicture = ({ file, width }) =>
  createImageBitmap(typeof file === "string" ? blobOf(file) : file, {
    premultiplyAlpha: "none",
    colorSpaceConversion: "none",
    resizeWidth: width,
    resizeHeight: width / 2,
  });
