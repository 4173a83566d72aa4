// html2canvas finds a font's baseline with an inline image in the page's body. public/index.html makes images blocks,
// which would shift all text down.
const INLINE_PROBE = "body > div > img { display: inline }";

export async function captureView(view) {
  const { captureRef } = await import("react-native-view-shot");
  const style = document.head.appendChild(
    Object.assign(document.createElement("style"), { textContent: INLINE_PROBE }),
  );
  try {
    return await captureRef(view, { format: "jpg", quality: 0.92, result: "base64" });
  } finally {
    style.remove();
  }
}
