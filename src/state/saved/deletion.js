import { haptics } from "../../services/device/haptics";
import { translate } from "../app/languageStore";
import { postNotice } from "../app/noticeStore";

function reportFailure() {
  haptics.error();
  postNotice(translate("common.writeFailed"));
}

/** Runs `remove()`, which resolves to its undo, and offers that for a moment. Resolves to whether `items` went. */
export async function deleteWithUndo(items, remove) {
  const undo = await remove().catch(reportFailure);
  if (!undo) return false;
  haptics.success();
  const [{ name }] = items;
  const text =
    items.length > 1
      ? translate("saved.deletedMany", { count: items.length })
      : translate("saved.deletedOne", { name });
  postNotice(text, { title: translate("saved.undo"), run: () => undo().catch(reportFailure) });
  return true;
}
