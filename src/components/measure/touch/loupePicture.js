import { usePreviewStore } from "../../../state/measure/previewStore";
import { gapBetween } from "../../../utils/geo/plane";

// Android encodes a picture on its UI thread. That goes unfelt once the finger has slowed, which is when a loupe helps.
const SLOW = { points: 6, ms: 80 };

/** Keeps a picture of the `map` in the preview's store during a drag, and calls `onReady` for each new one. */
export function followPicture(map, onReady) {
  let timer, slowAt, asked;

  async function take(viewport) {
    asked = viewport;
    const uri = await map.snapshot().catch(() => null);
    if (!uri || asked !== viewport) return;
    usePreviewStore.setState({ picture: { uri, viewport } });
    onReady();
  }

  return {
    /** Tells whether there is a picture of `viewport`, and sees to one if not. */
    covers(viewport, spot) {
      if (asked !== viewport && !(slowAt && gapBetween(slowAt, spot) < SLOW.points)) {
        clearTimeout(timer);
        slowAt = spot;
        timer = setTimeout(() => {
          slowAt = null;
          take(viewport);
        }, SLOW.ms);
      }
      return usePreviewStore.getState().picture?.viewport === viewport;
    },
    stop() {
      clearTimeout(timer);
      asked = null;
    },
  };
}
