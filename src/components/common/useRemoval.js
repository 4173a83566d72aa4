import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import HintStrip from "./messages/HintStrip";

/**
 * For a deletion inside a dialog, which covers the app's toast. `remove(item)` resolves to its undo. Gives
 * `[run, outcome]`, where `outcome` is a strip for the dialog's footer.
 */
export function useRemoval(remove) {
  const { t } = useTranslation();
  const [strip, setStrip] = useState(null);
  const fail = () => setStrip({ tone: "danger", text: t("common.writeFailed") });

  function offerUndo({ name }, undo) {
    const onAction = () => undo().then(() => setStrip(null), fail);
    setStrip({ text: t("saved.deletedOne", { name }), actionTitle: t("saved.undo"), onAction });
  }

  const run = (item) => remove(item).then((undo) => offerUndo(item, undo), fail);
  return [run, strip && <HintStrip className="mt-2 w-full" {...strip} />];
}
