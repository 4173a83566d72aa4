// The first bytes of a JPEG.
const PICTURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]).toString("base64");

export async function captureRef(view, { result = "tmpfile" } = {}) {
  if (!view) throw new Error("findNodeHandle failed to resolve view=null");
  return result === "base64" ? PICTURE : "file:///app/cache/capture.jpg";
}
