import PQueue from "p-queue";
import { OutgoingError } from "../../net/OutgoingError.js";

export const MAX_PICTURE_BYTES = 12e6;
const MAX_PIXELS = 150e6;
// Only photographic formats reach the decoder, which would otherwise also run SVG and TIFF from strangers.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP)/;
const JPEG_END = Buffer.from([0xff, 0xd9]);
// Pictures that need more memory than `light` are decoded one at a time, and past `most` not at all.
const MEMORY = { light: 12e6, most: 170e6 };
const heavy = new PQueue({ concurrency: 1 });

export const isPicture = (bytes) => SIGNATURE.test(bytes.toString("latin1", 0, 12));

// Most pictures are decoded a few rows at a time. Progressive ones, GIFs and WebPs are held whole.
function memoryFor({ format, width, height, channels, depth, isProgressive, chromaSubsampling }) {
  if (!isProgressive && (format === "jpeg" || format === "png")) return width * Math.min(height, 512) * channels;
  if (format === "jpeg") return width * height * channels * (chromaSubsampling === "4:2:0" ? 1 : 2);
  return width * height * (depth === "ushort" ? 8 : 4);
}

/** Resolves to `transform(picture)`, `picture` being a sharp pipeline over `bytes`, or to null if it is too large. */
export async function withPicture(bytes, transform) {
  if (!isPicture(bytes)) throw new OutgoingError("content", "the answer is not a picture");
  const { default: sharp } = await import("sharp");
  // Each picture is seen once, so the decoder's own cache would only hold memory.
  sharp.cache(false);
  const open = (input, failOn) => sharp(input, { limitInputPixels: MAX_PIXELS, failOn });
  try {
    const metadata = await open(bytes, "truncated").metadata();
    // Some cameras leave out a JPEG's end marker. With it added, only a picture that lacks more gives a warning.
    const lacksEnd = metadata.format === "jpeg" && bytes.lastIndexOf(JPEG_END) < bytes.lastIndexOf("ffda", "hex");
    const decode = () =>
      transform(lacksEnd ? open(Buffer.concat([bytes, JPEG_END]), "warning") : open(bytes, "truncated"));
    const memory = memoryFor(metadata);
    if (memory > MEMORY.most) return null;
    return await (memory > MEMORY.light ? heavy.add(decode) : decode());
  } catch {
    throw new OutgoingError("content", "the picture is damaged or too large");
  }
}
