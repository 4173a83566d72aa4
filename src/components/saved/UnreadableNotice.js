import { useTranslation } from "../../state/app/languageStore";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import HintStrip from "../common/messages/HintStrip";

/** Says so when the list is shorter than what the device holds. */
export default function UnreadableNotice() {
  const { t } = useTranslation();
  const count = useMeasurementsStore((state) => state.unreadableCount);
  const isLoaded = useMeasurementsStore((state) => state.isLoaded);
  if (isLoaded && count === 0) return null;
  const text = isLoaded ? t("saved.unreadable", { count }) : t("saved.notLoaded");
  return <HintStrip tone="caution" icon="warning" className="mx-4 mb-2" text={text} />;
}
