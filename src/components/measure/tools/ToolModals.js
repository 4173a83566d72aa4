import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore } from "../../../state/gps/locationStore";
import { useTappedEdgeStore } from "../../../state/measure/tappedEdgeStore";
import CardModal from "../../common/dialogs/CardModal";
import LocationNeeded from "../../common/messages/LocationNeeded";
import { onFirstUse } from "../../common/onFirstUse";

const EdgeLengthModal = onFirstUse(() => require("./edge/EdgeLengthModal").default);

/** The dialog that is `open`; see useToolMenu. Once opened it stays mounted, and so keeps what was typed in it. */
export default function ToolModals({ open, mapRef, onDismiss }) {
  const { t } = useTranslation();
  const isGranted = useLocationStore((state) => state.permission === "granted");
  const tappedEdge = useTappedEdgeStore((state) => state.tapped);
  const [opened, setOpened] = useState([]);
  if (open?.Dialog && !opened.some(({ name }) => name === open.name)) setOpened([...opened, open]);

  return (
    <>
      {opened.map(({ name, Dialog }) => (
        <Dialog key={name} isVisible={name === open?.name} mapRef={mapRef} onDismiss={onDismiss} />
      ))}
      {tappedEdge && <EdgeLengthModal {...tappedEdge} mapRef={mapRef} />}
      <CardModal isVisible={open === "location" && !isGranted} title={t("map.myLocation")} onDismiss={onDismiss}>
        <LocationNeeded />
      </CardModal>
    </>
  );
}
