import { create } from "zustand";

/**
 * What a drag would make of the drawing (see utils/measure/touch/drags.js), with the `viewport` and the crosshair's `aim`;
 * null at rest. Only the header and the live layer listen, so a drag renders nothing else.
 */
export const usePreviewStore = create(() => ({ preview: null }));

export const showPreview = (preview) => usePreviewStore.setState({ preview });
