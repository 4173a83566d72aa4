import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore } from "../../../state/gps/locationStore";
import CardModal from "../../common/CardModal";
import LocationNeeded from "../../common/LocationNeeded";
import EdgeLengthModal from "./edge/EdgeLengthModal";
import { TOOLS } from "./tools";

/** The dialog that is `open`; see useToolMenu. The table's stay mounted, and so keep what was typed in them. */
export default function ToolModals({ open, mapRef, onDismiss }) {
  const { t } = useTranslation();
  const isGranted = useLocationStore((state) => state.permission === "granted");
  const withDialogs = [...new Set([...TOOLS, open])].filter((tool) => tool?.Dialog);

  return (
    <>
      {withDialogs.map(({ name, Dialog }) => (
        <Dialog key={name} isVisible={name === open?.name} mapRef={mapRef} onDismiss={onDismiss} />
      ))}
      <EdgeLengthModal mapRef={mapRef} />
      <CardModal isVisible={open === "location" && !isGranted} title={t("map.myLocation")} onDismiss={onDismiss}>
        <LocationNeeded />
      </CardModal>
    </>
  );
}
