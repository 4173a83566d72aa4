import { OutgoingError } from "../../net/OutgoingError.js";

const MAX_PICTURE_BYTES = 12e6;
const MAX_PIXELS = 60e6;
// Only photographic formats reach the decoder, which would otherwise also run SVG and TIFF from strangers.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP)/;

/** Resolves to `transform(picture)`, `picture` being a sharp pipeline over `bytes`. */
export async function withPicture(bytes, transform) {
  if (!SIGNATURE.test(bytes.toString("latin1", 0, 12)))
    throw new OutgoingError("content", "the answer is not a picture");
  const { default: sharp } = await import("sharp");
  // Each picture is seen once, so the decoder's own cache would only hold memory.
  sharp.cache(false);
  try {
    return await transform(sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: "truncated" }));
  } catch {
    throw new OutgoingError("content", "the picture is damaged or too large");
  }
}

/** Downloads a picture, and resolves to `transform(picture, headers)`. */
export const loadPicture = (client, url, priority, transform) =>
  client.get(url, { priority, maxBytes: MAX_PICTURE_BYTES }, ({ bytes, headers }) =>
    withPicture(bytes, (picture) => transform(picture, headers)),
  );
