import { PAGE_STATUS } from "../../utils/pages/messages.js";
import { listen, send } from "./bridge.js";
import { createStage } from "./stage.js";

/**
 * Starts a page. `setUp(stage)` gives (or resolves to) its message handlers, by type.
 * A lost WebGL context is mended like a lost process: the app loads the page afresh and sends its state again.
 */
export async function startPage(setUp, contextOptions) {
  try {
    const stage = createStage({ ...contextOptions, onLost: () => send({ type: PAGE_STATUS.lost }) });
    listen(await setUp(stage));
    send({ type: PAGE_STATUS.ready });
  } catch (error) {
    console.warn(error);
    send({ type: PAGE_STATUS.unavailable });
  }
}
