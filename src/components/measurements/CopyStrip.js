import { useTranslation } from "../../state/app/languageStore";
import HintStrip from "../common/messages/HintStrip";

/** A dialog covers the app's toast, so the `outcome` of a `useCopy` shows in its footer. */
export default function CopyStrip({ outcome }) {
  const { t } = useTranslation();
  return (
    <HintStrip
      className="mt-2 flex-1"
      icon={outcome?.isCopied ? "checkmark" : "copy-outline"}
      tone={outcome ? (outcome.isCopied ? "success" : "danger") : "action"}
      text={outcome?.text ?? t("saved.details.hint")}
    />
  );
}
