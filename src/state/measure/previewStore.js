import { create } from "zustand";

/**
 * `preview` is what a drag would make of the drawing (see utils/measure/touch/drags.js), with the `viewport`, the
 * crosshair's `aim`, the `loupe`'s spot and the `labels`; null at rest. Only the header and the live layer listen, so a
 * drag renders nothing else. `picture` is the map's, as { uri, viewport }, for the loupe.
 */
export const usePreviewStore = create(() => ({ preview: null, picture: null }));

export const showPreview = (preview) => usePreviewStore.setState(preview ? { preview } : { preview, picture: null });
