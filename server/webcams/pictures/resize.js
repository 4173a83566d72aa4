const MAX_PIXELS = 150e6;
const JPEG_END = Buffer.from([0xff, 0xd9]);

/** A sharp pipeline over `bytes`. */
export async function openPicture(bytes) {
  const { default: sharp } = await import("sharp");
  // Each picture is seen once, so the decoder's own cache would only hold memory.
  sharp.cache(false);
  // Some cameras leave out a JPEG's end marker. With it added, only a picture that lacks more gives a warning.
  const lacksEnd = bytes[0] === 0xff && bytes.lastIndexOf(JPEG_END) < bytes.lastIndexOf("ffda", "hex");
  const options = { limitInputPixels: MAX_PIXELS, failOn: lacksEnd ? "warning" : "truncated" };
  return sharp(lacksEnd ? Buffer.concat([bytes, JPEG_END]) : bytes, options);
}

/** A JPEG no larger than the given size, or with `isRaw` exactly that many RGB pixels. */
export async function resize(bytes, { width, height, fit, isRaw }) {
  const picture = await openPicture(bytes);
  if (isRaw) return picture.resize(width, height, { fit: "fill" }).removeAlpha().toColourspace("srgb").raw().toBuffer();
  return picture.rotate().resize({ width, height, fit, withoutEnlargement: true }).jpeg({ quality: 78 }).toBuffer();
}
